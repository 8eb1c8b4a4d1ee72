"""Socket connections: authentication, room membership and event dispatch."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from functools import partial
from time import monotonic
from uuid import UUID

from pydantic import BaseModel, ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from kinlight.access.credentials import Credential, TokenKind, parse_token
from kinlight.access.service import authenticate
from kinlight.batch_queue import BatchQueue
from kinlight.error_handlers import convert_exception, convert_validation_errors
from kinlight.errors import ForbiddenError, RateLimitedError, UnauthorizedError
from kinlight.pairing.lookup import is_pairing_secret_active
from kinlight.presence.schemas import Heartbeat
from kinlight.presence.writer import PresenceReport, PresenceWriter
from kinlight.realtime.device_lookup import DeviceLookup
from kinlight.realtime.events import EventRoute, EventRouter, PayloadT
from kinlight.realtime.revisions import load_revisions
from kinlight.realtime.rooms import get_account_room, get_device_room, get_token_room
from kinlight.realtime.sync_queue import CURRENT_EVENT, SyncQueue
from kinlight.runtime import Runtime
from kinlight.transaction import open_transaction

HEARTBEAT_EVENT = "heartbeat"
EVENT_WINDOW_S = 10
MAX_EVENTS_PER_WINDOW = 300
REVISION_BATCH_INTERVAL_S = 0.01


@dataclass(slots=True)
class Connection:
    socket_id: str
    credential: Credential
    tablet_id: UUID | None = None
    window_started_s: float = 0
    event_count: int = 0

    def count_event(self) -> None:
        if monotonic() - self.window_started_s >= EVENT_WINDOW_S:
            self.window_started_s = monotonic()
            self.event_count = 0
        self.event_count += 1
        if self.event_count > MAX_EVENTS_PER_WINDOW:
            raise RateLimitedError("socket_events", EVENT_WINDOW_S)


ConnectionHandler = Callable[[Connection, object], Awaitable[BaseModel | None]]


def parse_auth(auth: object) -> Credential:
    """Accept the handshake's `{token}` or, from an unpaired tablet, `{pairing_secret}`."""
    token = auth.get("token") or auth.get("pairing_secret") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise UnauthorizedError
    return parse_token(token)


def parse_payload(payload_class: type[PayloadT], data: object) -> PayloadT:
    try:
        return payload_class.model_validate(data, from_attributes=False)
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from None


class SocketGateway:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._server = runtime.socket_server
        self._presence_writer = PresenceWriter(runtime)
        self._device_lookup = DeviceLookup(runtime)
        self._revision_lookup = BatchQueue(runtime, load_revisions, REVISION_BATCH_INTERVAL_S)
        self._sync_queue = SyncQueue(runtime)
        self._connections: dict[str, Connection] = {}

    def register_handlers(self, routers: Iterable[EventRouter]) -> None:
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self._add_event(HEARTBEAT_EVENT, self._handle_heartbeat)
        for router in routers:
            for event, route in router.routes.items():
                self._add_event(event, partial(self._handle_route, route))

    def _add_event(self, event: str, handler: ConnectionHandler) -> None:
        async def acknowledge_event(socket_id: str, data: object = None, *_: object) -> object:
            try:
                connection = self._connections.get(socket_id)
                if connection is None:
                    raise ForbiddenError("The socket is closed")
                connection.count_event()
                result = await handler(connection, data)
            except Exception as error:
                return {"ok": False, **convert_exception(error).body.model_dump(exclude_none=True)}
            return {"ok": True, "data": result.model_dump(mode="json") if result else None}

        self._server.on(event, acknowledge_event)

    async def _handle_connect(self, socket_id: str, environ: object, auth: object = None) -> None:
        revision = None
        try:
            connection = Connection(socket_id, parse_auth(auth))
            if connection.credential.kind is not TokenKind.DEVICE:
                # Joined first, so that a sign-out during authentication closes this socket too.
                # A device's token is checked again when its presence is written.
                token_room = get_token_room(connection.credential.token_hash)
                await self._server.enter_room(socket_id, token_room)
            for room in await self._authenticate_connection(connection):
                await self._server.enter_room(socket_id, room)
            if connection.tablet_id is not None:
                # Read after joining the room, so that every later change reaches this socket.
                revision = await self._revision_lookup.process_item(connection.tablet_id)
                await self._report_presence(connection)
            if self._server.manager.is_pre_disconnected(socket_id, "/"):
                raise UnauthorizedError
        except Exception as error:
            raise SocketRefusedError(convert_exception(error).body.code) from None
        self._connections[socket_id] = connection
        if revision is None:
            self._sync_queue.enqueue_phone(socket_id)
        elif isinstance(auth, dict) and auth.get("revision") == revision:
            await self._server.emit(CURRENT_EVENT, {}, to=socket_id, ignore_queue=True)
        else:
            self._sync_queue.enqueue_device(socket_id, revision)

    async def _authenticate_connection(self, connection: Connection) -> list[str]:
        """Return the rooms of the connection's account or device."""
        credential = connection.credential
        if credential.kind is TokenKind.DEVICE:
            connection.tablet_id = await self._device_lookup.find_tablet_id(credential.token_hash)
            if connection.tablet_id is not None:
                return [get_device_room(connection.tablet_id)]
        async with open_transaction(self._runtime) as transaction:
            if credential.kind is TokenKind.PAIRING:
                if await is_pairing_secret_active(transaction, credential.token_hash):
                    return []
                raise UnauthorizedError
            principal = await authenticate(transaction, credential)
        if principal.account is not None:
            return [get_account_room(principal.account.id)]
        assert principal.tablet is not None
        connection.tablet_id = principal.tablet.id
        return [get_device_room(principal.tablet.id)]

    async def _handle_disconnect(self, socket_id: str, reason: str) -> None:
        connection = self._connections.pop(socket_id, None)
        if connection is not None and connection.tablet_id is not None:
            self._presence_writer.enqueue_report(
                PresenceReport(connection.credential.token_hash, socket_id, is_connected=False)
            )

    async def _handle_heartbeat(self, connection: Connection, data: object) -> None:
        if connection.tablet_id is None:
            raise ForbiddenError(f"Event {HEARTBEAT_EVENT} requires a device token")
        await self._report_presence(connection, parse_payload(Heartbeat, data))

    async def _report_presence(
        self, connection: Connection, heartbeat: Heartbeat | None = None
    ) -> None:
        token_hash = connection.credential.token_hash
        report = PresenceReport(token_hash, connection.socket_id, heartbeat=heartbeat)
        if not await self._presence_writer.write_report(report):
            raise UnauthorizedError

    async def _handle_route(
        self, route: EventRoute, connection: Connection, data: object
    ) -> BaseModel | None:
        async with open_transaction(self._runtime) as transaction:
            principal = await authenticate(transaction, connection.credential)
            payload = parse_payload(route.payload_class, data)
            return await route.handler(transaction, principal, payload)
