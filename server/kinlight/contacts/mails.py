from collections.abc import Sequence

from kinlight.accounts.models import Account
from kinlight.contacts.models import Invitation
from kinlight.mail.outbox import QueuedMail
from kinlight.tablets.models import MemberRole, Tablet

ROLE_DESCRIPTIONS = {
    MemberRole.CAREGIVER: "As a caregiver, you can set reminders, see check-ins and get alerts.",
    MemberRole.CALLER: (
        "As a caller, you can send messages, and make video calls once a caregiver turns them on."
    ),
}


def get_sender_name(account: Account) -> str:
    return account.display_name or account.email


def describe_tablets(tablets: Sequence[Tablet]) -> str:
    is_single = len(tablets) == 1
    return f"{tablets[0].recipient_name}'s tablet" if is_single else f"{len(tablets)} tablets"


def compose_invitation_mail(
    inviter: Account, tablets: Sequence[Tablet], email: str, role: MemberRole, lifetime_days: int
) -> QueuedMail:
    inviter_name = get_sender_name(inviter)
    target = describe_tablets(tablets)
    return QueuedMail(
        to=email,
        subject=f"{inviter_name} invited you to Kinlight",
        body=(
            f"{inviter_name} ({inviter.email}) invited you to join {target} on Kinlight.\n\n"
            f"{ROLE_DESCRIPTIONS[role]}\n\n"
            f"To accept, open the Kinlight app on your phone and sign in as {email}. "
            f"The invitation lasts {lifetime_days} days.\n\n"
            "If you don't know this person, you can ignore this e-mail.\n"
        ),
        tablet_id=tablets[0].id,
    )


def compose_acceptance_mail(batch: Sequence[Invitation], invitee: Account) -> QueuedMail:
    invitee_name = get_sender_name(invitee)
    target = describe_tablets([invitation.tablet for invitation in batch])
    restriction = (
        "They can already see health information and change reminders. They can't make calls, "
        "plan meetings or change contacts yet."
        if batch[0].role is MemberRole.CAREGIVER
        else "They can't make calls yet."
    )
    next_step = (
        "open Contacts in Kinlight and turn on auto-answer for them"
        if len(batch) == 1
        else 'open Account in Kinlight, then "People on many tablets", and choose "Allow calls"'
    )
    return QueuedMail(
        to=batch[0].inviter.email,
        subject=f"{invitee_name} accepted your Kinlight invitation",
        body=(
            f"{invitee_name} ({invitee.email}) joined {target} as a {batch[0].role}.\n\n"
            f"{restriction} If this is the person you meant to invite, {next_step}. "
            "If not, remove them.\n"
        ),
        tablet_id=batch[0].tablet_id,
    )
