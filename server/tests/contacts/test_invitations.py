import pytest

from kinlight.contacts.jobs import delete_expired_invitations
from kinlight.contacts.models import Invitation
from kinlight.mail.jobs import deliver_outbox_mails

EMAIL = "alma@example.com"


@pytest.fixture
async def invitee(builder):
    return await builder.create_account("Alma", EMAIL)


@pytest.fixture
def create_invitation(client, family):
    async def create_invitation(email=EMAIL, role="caller", inviter=family.owner):
        body = {"email": email, "role": role}
        response = await client.post(
            f"{family.url}/invitations", json=body, headers=inviter.headers
        )
        return response.json()

    return create_invitation


@pytest.fixture
def accept_invitation(client, invitee):
    def accept_invitation(invitation, account=invitee):
        return client.post(f"/invitations/{invitation['id']}/acceptance", headers=account.headers)

    return accept_invitation


async def test_invitation_is_mailed(create_invitation, mailer, run_job):
    await create_invitation()

    await run_job(deliver_outbox_mails)

    [mail] = mailer.sent
    assert (mail.to, mail.subject) == (EMAIL, "Dana invited you to Kinlight")


async def test_invitation_waits_for_a_later_sign_up(client, builder, create_invitation):
    await create_invitation(" Alma@Example.com")
    invitee = await builder.create_account("Alma", EMAIL)

    [invitation] = (await client.get("/invitations", headers=invitee.headers)).json()

    assert (invitation["inviter_name"], invitation["recipient_names"]) == ("Dana", ["Ruth"])


async def test_pending_invitation_grants_no_access(client, family, invitee, create_invitation):
    await create_invitation()

    assert (await client.get(family.url, headers=invitee.headers)).status_code == 404


async def test_new_member_starts_without_auto_answer(
    client, family, invitee, create_invitation, accept_invitation
):
    await accept_invitation(await create_invitation(role="caregiver"))

    tablet = (await client.get(family.url, headers=invitee.headers)).json()

    assert (tablet["role"], tablet["auto_answer"]) == ("caregiver", False)


async def test_inviter_is_told_of_the_acceptance(
    family, mailer, run_job, create_invitation, accept_invitation
):
    await accept_invitation(await create_invitation())

    await run_job(deliver_outbox_mails)

    [mail] = [mail for mail in mailer.sent if mail.to == family.owner.row.email]
    assert mail.subject == "Alma accepted your Kinlight invitation"


async def test_only_the_invitee_accepts(builder, create_invitation, accept_invitation):
    response = await accept_invitation(await create_invitation(), await builder.create_account())

    assert response.status_code == 404


async def test_invitation_expires_after_fourteen_days(clock, create_invitation, accept_invitation):
    invitation = await create_invitation()
    clock.advance(days=14)

    assert (await accept_invitation(invitation)).status_code == 404


async def test_inviting_again_renews_the_invitation(builder, clock, create_invitation, run_job):
    await create_invitation()
    clock.advance(days=13)
    await create_invitation(role="caregiver")
    clock.advance(days=13)

    await run_job(delete_expired_invitations)

    assert [row.role for row in await builder.list_rows(Invitation)] == ["caregiver"]


async def test_withdrawn_invitation_cannot_be_accepted(
    client, family, create_invitation, accept_invitation
):
    invitation = await create_invitation()

    await client.delete(
        f"{family.url}/invitations/{invitation['id']}", headers=family.owner.headers
    )

    assert (await accept_invitation(invitation)).status_code == 404


async def test_declined_invitation_leaves_the_pending_list(
    client, family, invitee, create_invitation
):
    invitation = await create_invitation()

    await client.delete(f"/invitations/{invitation['id']}", headers=invitee.headers)

    contacts = (await client.get(f"{family.url}/contacts", headers=family.owner.headers)).json()
    assert contacts["invitations"] == []


async def test_removing_a_caregiver_withdraws_their_invitations(
    client, family, create_invitation, accept_invitation
):
    invitation = await create_invitation(inviter=family.caregiver)

    await client.delete(
        f"{family.url}/contacts/{family.caregiver.id}", headers=family.owner.headers
    )

    assert (await accept_invitation(invitation)).status_code == 404


async def test_member_cannot_be_invited(family, create_invitation):
    error = await create_invitation(family.caller.row.email)

    assert error["fields"] == {"email": "This person is already a contact."}


async def test_nobody_is_invited_as_owner(create_invitation):
    assert list((await create_invitation(role="owner"))["fields"]) == ["role"]
