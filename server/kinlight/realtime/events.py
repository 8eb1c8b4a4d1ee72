from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, TypeVar

from pydantic import BaseModel

from kinlight.access.service import Principal
from kinlight.transaction import Transaction

PayloadT = TypeVar("PayloadT", bound=BaseModel)
EventHandler = Callable[[Transaction, Principal, PayloadT], Awaitable[BaseModel | None]]


@dataclass(frozen=True)
class EventRoute:
    payload_class: type[BaseModel]
    handler: EventHandler[Any]


class EventRouter:
    """One feature's incoming socket events.

    A handler runs in its own transaction, after the token and the payload have been checked. The
    acknowledgement is `{ok: true, data}` with its result, or `{ok: false, code, detail}`.
    """

    def __init__(self) -> None:
        self.routes: dict[str, EventRoute] = {}

    def register(
        self, event: str, payload_class: type[PayloadT]
    ) -> Callable[[EventHandler[PayloadT]], EventHandler[PayloadT]]:
        def add_route(handler: EventHandler[PayloadT]) -> EventHandler[PayloadT]:
            self.routes[event] = EventRoute(payload_class, handler)
            return handler

        return add_route
