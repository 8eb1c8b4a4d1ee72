import re
import unicodedata

from sqlalchemy import func, select

from kinlight.access.rules import Action, Feature, Role, has_feature
from kinlight.access.service import TabletAccess
from kinlight.accounts.models import Account
from kinlight.alerts.models import AlertKind
from kinlight.meetings.models import IS_SUSPENDED, Meeting
from kinlight.messages.models import Message
from kinlight.music.models import Track
from kinlight.overview.schemas import LastMessageRead, TabletListItemRead, TabletOverviewRead
from kinlight.overview.summaries import summarize_tablets
from kinlight.photos.models import Photo
from kinlight.settings.models import TabletSettings
from kinlight.tablets.models import Tablet, TabletMember
from kinlight.tablets.views import build_tablet_read
from kinlight.transaction import Transaction

ALERT_KINDS_BY_URGENCY = list(AlertKind)
SORTED_DIGIT_COUNT = 10


def get_name_key(name: str) -> str:
    """Ignore case and accents, and order numbers by value: "Room 2" precedes "Room 10"."""
    decomposed = unicodedata.normalize("NFKD", name.casefold())
    unaccented = "".join(
        character for character in decomposed if not unicodedata.combining(character)
    )
    return re.sub(r"\d+", lambda number: number[0].zfill(SORTED_DIGIT_COUNT), unaccented)


def get_attention_key(item: TabletListItemRead) -> tuple[int, bool, str, str]:
    top_alert = item.summary.top_alert if item.summary else None
    urgency = ALERT_KINDS_BY_URGENCY.index(top_alert.kind) if top_alert else len(AlertKind)
    return urgency, item.is_online, get_name_key(item.recipient_name), str(item.id)


async def list_tablets(
    transaction: Transaction, account: Account, search: str
) -> list[TabletListItemRead]:
    statement = (
        select(Tablet, TabletMember, TabletSettings)
        .select_from(Tablet)
        .join(TabletMember)
        .join(TabletSettings)
        .where(TabletMember.account_id == account.id)
    )
    if search:
        statement = statement.where(Tablet.recipient_name.icontains(search, autoescape=True))
    rows = [
        (TabletAccess(tablet, Role(member.role), transaction.now, account, member), settings)
        for tablet, member, settings in await transaction.session.execute(statement)
    ]
    summaries = await summarize_tablets(
        transaction,
        account,
        [access.tablet for access, _ in rows if access.is_allowed(Action.VIEW_HISTORY)],
    )
    items = [
        TabletListItemRead(
            **dict(build_tablet_read(access, settings)), summary=summaries.get(access.tablet.id)
        )
        for access, settings in rows
    ]
    return sorted(items, key=get_attention_key)


async def get_overview(transaction: Transaction, access: TabletAccess) -> TabletOverviewRead:
    tablet, account = access.tablet, access.require_account()
    summarized_tablets = [tablet] if access.is_allowed(Action.VIEW_HISTORY) else []
    summaries = await summarize_tablets(transaction, account, summarized_tablets)
    messages = await transaction.session.execute(
        select(Message.created_at, Message.seen_at)
        .where(Message.tablet_id == tablet.id, Message.sender_id == account.id)
        .order_by(Message.created_at.desc())
        .limit(1)
    )
    last_message = messages.first()
    result = await transaction.session.execute(
        select(
            select(func.count()).where(TabletMember.tablet_id == tablet.id).scalar_subquery(),
            select(func.count()).where(Photo.tablet_id == tablet.id).scalar_subquery(),
            select(func.count()).where(Track.tablet_id == tablet.id).scalar_subquery(),
            select(func.min(Meeting.starts_at))
            .where(
                Meeting.tablet_id == tablet.id, Meeting.starts_at >= transaction.now, ~IS_SUSPENDED
            )
            .scalar_subquery(),
        )
    )
    contact_count, photo_count, track_count, next_meeting_at = result.one()
    is_meeting_visible = (
        next_meeting_at is not None
        and access.is_allowed(Action.VIEW_MEETINGS)
        and has_feature(tablet, Feature.MEETINGS, next_meeting_at)
    )
    return TabletOverviewRead(
        summary=summaries.get(tablet.id),
        last_message=LastMessageRead.model_validate(last_message) if last_message else None,
        contact_count=contact_count,
        photo_count=photo_count,
        track_count=track_count,
        next_meeting_at=next_meeting_at if is_meeting_visible else None,
    )
