import pytest

from kinlight.mail.jobs import deliver_outbox_mails
from kinlight.mail.outbox import QueuedMail, enqueue_mails
from kinlight.tablets.models import TabletMember
from kinlight.transaction import open_transaction


@pytest.fixture
def update_contact(client, family):
    def update_contact(actor, contact, **changes):
        url = f"{family.url}/contacts/{contact.id}"
        return client.patch(url, json=changes, headers=actor.headers)

    return update_contact


async def test_members_are_listed_by_role(client, family):
    response = await client.get(f"{family.url}/contacts", headers=family.caregiver.headers)

    names = [member["display_name"] for member in response.json()["members"]]
    assert names == ["Dana", "Marcus", "Lily"]


async def test_caregiver_turns_off_auto_answer(client, family, update_contact):
    await update_contact(family.caregiver, family.caller, auto_answer=False)

    assert not (await client.get(family.url, headers=family.caller.headers)).json()["auto_answer"]


@pytest.mark.parametrize("contact_role", ["caregiver", "caller"])
async def test_unapproved_caregiver_cannot_turn_on_auto_answer(
    builder, family, update_contact, contact_role
):
    await builder.update_rows(TabletMember, auto_answer=False)
    contact = getattr(family, contact_role)

    response = await update_contact(family.caregiver, contact, auto_answer=True)

    assert response.json()["code"] == "approver_required"


async def test_approved_caregiver_turns_on_auto_answer(family, update_contact):
    await update_contact(family.owner, family.caller, auto_answer=False)

    response = await update_contact(family.caregiver, family.caller, auto_answer=True)

    assert response.json()["auto_answer"]


async def test_owner_turns_their_own_auto_answer_back_on(family, update_contact):
    await update_contact(family.owner, family.owner, auto_answer=False)

    response = await update_contact(family.owner, family.owner, auto_answer=True)

    assert response.json()["auto_answer"]


async def test_demoted_caregiver_loses_the_settings(client, family, update_contact):
    await update_contact(family.owner, family.caregiver, role="caller")

    response = await client.get(f"{family.url}/settings", headers=family.caregiver.headers)
    assert response.status_code == 403


async def test_demoted_caregiver_is_told_to_refetch_health_data(
    family, update_contact, connect_socket
):
    socket = await connect_socket(family.caregiver.token)

    await update_contact(family.owner, family.caregiver, role="caller")

    assert await socket.wait_for_event("resource:changed", resource="check-ins")


async def test_caregiver_cannot_change_the_owner(family, update_contact):
    response = await update_contact(family.caregiver, family.owner, auto_answer=False)

    assert response.status_code == 403


async def test_owner_cannot_demote_themselves(family, update_contact):
    response = await update_contact(family.owner, family.owner, role="caller")

    assert response.json()["code"] == "owner_required"


async def test_owner_cannot_be_removed(client, family):
    url = f"{family.url}/contacts/{family.owner.id}"

    response = await client.delete(url, headers=family.caregiver.headers)

    assert response.json()["code"] == "owner_required"


async def test_caller_leaves(client, family):
    await client.delete(f"{family.url}/membership", headers=family.caller.headers)

    assert (await client.get("/tablets", headers=family.caller.headers)).json() == []


async def test_removed_member_gets_no_queued_mail(client, family, mailer, runtime, run_job):
    mail = QueuedMail(family.caregiver.row.email, "Alert", "Pill missed", family.tablet.id)
    async with open_transaction(runtime) as transaction:
        await enqueue_mails(transaction, [mail])

    await client.delete(
        f"{family.url}/contacts/{family.caregiver.id}", headers=family.owner.headers
    )
    await run_job(deliver_outbox_mails)

    assert mailer.sent == []
