from sqlalchemy import func, select

from kinlight.access.rules import Action, Role
from kinlight.access.service import TabletAccess
from kinlight.accounts.models import Account
from kinlight.calls import service as calls_service
from kinlight.errors import ConflictError
from kinlight.realtime.emit import close_sockets, publish_change
from kinlight.realtime.rooms import get_device_room
from kinlight.reminders import service as reminders_service
from kinlight.settings.models import TabletSettings
from kinlight.tablets.models import MemberRole, Tablet, TabletMember
from kinlight.tablets.schemas import TabletCreate, TabletUpdate
from kinlight.transaction import Transaction

MAX_OWNED_TABLETS = 1000


async def create_tablet(
    transaction: Transaction, owner: Account, profile: TabletCreate
) -> TabletAccess:
    """Create a free tablet with default settings and no device."""
    session = transaction.session
    owned_count = await session.scalar(select(func.count()).where(Tablet.owner_id == owner.id))
    if (owned_count or 0) >= MAX_OWNED_TABLETS:
        raise ConflictError("too_many_tablets", f"An account owns at most {MAX_OWNED_TABLETS}")
    tablet = Tablet(
        owner_id=owner.id,
        recipient_name=profile.recipient_name,
        timezone=profile.timezone,
        weather_city=profile.weather_city,
        created_at=transaction.now,
        last_seen_at=transaction.now,
    )
    session.add(tablet)
    await session.flush()
    member = TabletMember(
        tablet_id=tablet.id,
        account_id=owner.id,
        role=MemberRole.OWNER,
        auto_answer=True,
        created_at=transaction.now,
    )
    session.add_all([member, TabletSettings(tablet_id=tablet.id)])
    return TabletAccess(tablet, Role.OWNER, transaction.now, owner, member)


async def update_tablet(transaction: Transaction, tablet: Tablet, changes: TabletUpdate) -> None:
    old_timezone, old_city = tablet.timezone, tablet.weather_city
    changes.apply_to(tablet)
    if tablet.timezone != old_timezone:
        await reminders_service.reschedule_tablet_reminders(transaction, tablet)
    if (tablet.timezone, tablet.weather_city) != (old_timezone, old_city):
        await publish_change(transaction, "weather", tablet.id, Action.VIEW_WEATHER)
    await publish_change(transaction, "tablets", tablet.id, Action.VIEW_TABLET)


async def unlink_device(transaction: Transaction, tablet: Tablet) -> None:
    """Revoke the device's credentials and forget its state. The recipient's data stays."""
    await calls_service.end_member_calls(transaction, tablet.id)
    close_sockets(transaction, [get_device_room(tablet.id)])
    tablet.paired_at = None
    tablet.pairing_code = None
    tablet.pairing_secret = None
    tablet.device_token = None
    tablet.push_token = None
    tablet.socket_id = None
    tablet.battery_level = None
    tablet.is_charging = None
    tablet.camera_permission = None
    tablet.microphone_permission = None
    tablet.notifications_permission = None
    tablet.voice_mode = None
    await publish_change(transaction, "tablets", tablet.id, Action.VIEW_TABLET)
