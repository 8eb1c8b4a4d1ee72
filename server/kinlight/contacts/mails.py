from collections.abc import Sequence

from kinlight.accounts.models import Account
from kinlight.contacts.models import Invitation
from kinlight.mail.outbox import QueuedMail
from kinlight.tablets.models import MemberRole, Tablet

ROLE_DESCRIPTIONS = {
    MemberRole.CAREGIVER: "As a caregiver, you can set reminders, see check-ins and get alerts.",
    MemberRole.CALLER: "As a caller, you can send messages and photos, and make video calls.",
}


def get_sender_name(account: Account) -> str:
    return account.display_name or account.email


def compose_invitation_mail(
    inviter: Account, tablets: Sequence[Tablet], email: str, role: MemberRole, lifetime_days: int
) -> QueuedMail:
    inviter_name = get_sender_name(inviter)
    is_single = len(tablets) == 1
    target = f"{tablets[0].recipient_name}'s tablet" if is_single else f"{len(tablets)} tablets"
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


def compose_acceptance_mail(invitation: Invitation, invitee: Account) -> QueuedMail:
    invitee_name = get_sender_name(invitee)
    return QueuedMail(
        to=invitation.inviter.email,
        subject=f"{invitee_name} accepted your Kinlight invitation",
        body=(
            f"{invitee_name} ({invitee.email}) joined {invitation.recipient_name}'s tablet "
            f"as a {invitation.role}.\n\n"
            "They can't call the tablet yet. If this is the person you meant to invite, "
            "open Contacts in Kinlight and turn on auto-answer for them.\n"
        ),
        tablet_id=invitation.tablet_id,
    )
