"""Who may do what, and which tier includes what. HTTP and socket handlers share both tables."""

from datetime import datetime
from enum import StrEnum, auto

from kinlight.tablets.models import MemberRole, Tablet, Tier


class Role(StrEnum):
    OWNER = auto()
    CAREGIVER = auto()
    CALLER = auto()
    DEVICE = auto()


class Action(StrEnum):
    VIEW_TABLET = auto()
    VIEW_DEVICE_STATUS = auto()
    MANAGE_TABLET = auto()
    REPLACE_DEVICE = auto()
    TRANSFER_TABLET = auto()
    DELETE_TABLET = auto()
    LEAVE_TABLET = auto()
    VIEW_SETTINGS = auto()
    MANAGE_SETTINGS = auto()
    VIEW_CONTACTS = auto()
    MANAGE_CONTACTS = auto()
    VIEW_REMINDERS = auto()
    MANAGE_REMINDERS = auto()
    CREATE_REMINDER = auto()
    REPORT_REMINDERS = auto()
    VIEW_HISTORY = auto()
    VIEW_CHECK_INS = auto()
    SUBMIT_CHECK_IN = auto()
    VIEW_ALERTS = auto()
    MANAGE_ALERTS = auto()
    REQUEST_HELP = auto()
    UPLOAD_MEDIA = auto()
    VIEW_PHOTOS = auto()
    ADD_PHOTO = auto()
    MANAGE_PHOTOS = auto()
    VIEW_MUSIC = auto()
    MANAGE_MUSIC = auto()
    VIEW_OWN_MESSAGES = auto()
    VIEW_ALL_MESSAGES = auto()
    SEND_MESSAGE = auto()
    ANSWER_MESSAGE = auto()
    VIEW_WEATHER = auto()
    CALL_TABLET = auto()
    CALL_FAMILY = auto()
    JOIN_CALL = auto()
    VIEW_CALL_LOG = auto()
    VIEW_MEETINGS = auto()
    JOIN_MEETING = auto()
    MANAGE_MEETINGS = auto()
    REPORT_MEETING = auto()
    VIEW_FAMILY_ANSWERS = auto()
    MANAGE_FAMILY_ANSWERS = auto()
    CHAT_WITH_COMPANION = auto()


class Feature(StrEnum):
    SLIDESHOW = auto()
    TEXT_MESSAGES = auto()
    REMINDERS = auto()
    CALLS = auto()
    MEDIA_MESSAGES = auto()
    COMPANION = auto()
    VOICE = auto()
    MEETINGS = auto()
    CHECK_INS = auto()
    CLASSES = auto()
    MUSIC = auto()


OWNER = frozenset({Role.OWNER})
DEVICE = frozenset({Role.DEVICE})
CAREGIVERS = OWNER | {Role.CAREGIVER}
MEMBERS = CAREGIVERS | {Role.CALLER}
EVERYONE = MEMBERS | DEVICE

ROLES_BY_ACTION: dict[Action, frozenset[Role]] = {
    Action.VIEW_TABLET: EVERYONE,
    Action.VIEW_DEVICE_STATUS: CAREGIVERS,
    Action.MANAGE_TABLET: CAREGIVERS,
    Action.REPLACE_DEVICE: CAREGIVERS,
    Action.TRANSFER_TABLET: OWNER,
    Action.DELETE_TABLET: OWNER,
    Action.LEAVE_TABLET: MEMBERS,
    Action.VIEW_SETTINGS: CAREGIVERS | DEVICE,
    Action.MANAGE_SETTINGS: CAREGIVERS,
    Action.VIEW_CONTACTS: CAREGIVERS,
    Action.MANAGE_CONTACTS: CAREGIVERS,
    Action.VIEW_REMINDERS: CAREGIVERS | DEVICE,
    Action.MANAGE_REMINDERS: CAREGIVERS,
    Action.CREATE_REMINDER: CAREGIVERS | DEVICE,
    Action.REPORT_REMINDERS: DEVICE,
    Action.VIEW_HISTORY: CAREGIVERS,
    Action.VIEW_CHECK_INS: CAREGIVERS,
    Action.SUBMIT_CHECK_IN: DEVICE,
    Action.VIEW_ALERTS: CAREGIVERS,
    Action.MANAGE_ALERTS: CAREGIVERS,
    Action.REQUEST_HELP: DEVICE,
    Action.UPLOAD_MEDIA: EVERYONE,
    Action.VIEW_PHOTOS: CAREGIVERS | DEVICE,
    Action.ADD_PHOTO: MEMBERS,
    Action.MANAGE_PHOTOS: CAREGIVERS,
    Action.VIEW_MUSIC: CAREGIVERS | DEVICE,
    Action.MANAGE_MUSIC: CAREGIVERS,
    Action.VIEW_OWN_MESSAGES: EVERYONE,
    Action.VIEW_ALL_MESSAGES: CAREGIVERS | DEVICE,
    Action.SEND_MESSAGE: MEMBERS,
    Action.ANSWER_MESSAGE: DEVICE,
    Action.VIEW_WEATHER: CAREGIVERS | DEVICE,
    Action.CALL_TABLET: MEMBERS,
    Action.CALL_FAMILY: DEVICE,
    Action.JOIN_CALL: EVERYONE,
    Action.VIEW_CALL_LOG: CAREGIVERS,
    Action.VIEW_MEETINGS: CAREGIVERS | DEVICE,
    Action.JOIN_MEETING: CAREGIVERS | DEVICE,
    Action.MANAGE_MEETINGS: CAREGIVERS,
    Action.REPORT_MEETING: DEVICE,
    Action.VIEW_FAMILY_ANSWERS: CAREGIVERS | DEVICE,
    Action.MANAGE_FAMILY_ANSWERS: CAREGIVERS,
    Action.CHAT_WITH_COMPANION: DEVICE,
}

# Each of these leads to a camera, so a caregiver needs `auto_answer` for it. That starts off, since
# an invitation can reach a mistyped address.
APPROVAL_REQUIRED_ACTIONS = frozenset(
    {Action.REPLACE_DEVICE, Action.MANAGE_CONTACTS, Action.JOIN_MEETING, Action.MANAGE_MEETINGS}
)

FEATURES_BY_TIER: dict[Tier, frozenset[Feature]] = {
    Tier.FREE: frozenset({Feature.SLIDESHOW, Feature.TEXT_MESSAGES, Feature.REMINDERS}),
    Tier.PLUS: frozenset(Feature),
}


def list_member_roles(action: Action) -> list[MemberRole]:
    return [role for role in MemberRole if Role(role) in ROLES_BY_ACTION[action]]


def has_feature(tablet: Tablet, feature: Feature, at: datetime) -> bool:
    return feature in FEATURES_BY_TIER[tablet.get_effective_tier(at)]


def list_features(tier: Tier) -> list[Feature]:
    return [feature for feature in Feature if feature in FEATURES_BY_TIER[tier]]
