import pytest

from kinlight.contacts.models import Invitation
from kinlight.mail.jobs import deliver_outbox_mails


@pytest.fixture
async def tablets(builder, family):
    return [family.tablet] + [await builder.create_tablet(family.owner) for _ in range(2)]


@pytest.fixture
def post_bulk(client, family):
    def post_bulk(operation, person, tablets, actor=family.owner):
        tablet_ids = [str(tablet.id) for tablet in tablets]
        body = {"email": person.row.email, "role": "caregiver", "tablet_ids": tablet_ids}
        return client.post(f"/contacts/bulk-{operation}", json=body, headers=actor.headers)

    return post_bulk


@pytest.fixture
async def nurse(builder, tablets, post_bulk):
    account = await builder.create_account("Alma")
    await post_bulk("invitations", account, tablets)
    return account


@pytest.fixture
async def joined_nurse(client, nurse):
    [invitation] = (await client.get("/invitations", headers=nurse.headers)).json()
    await client.post(f"/invitations/{invitation['id']}/acceptance", headers=nurse.headers)
    return nurse


async def list_auto_answers(client, account):
    response = await client.get("/tablets", headers=account.headers)
    return [tablet["auto_answer"] for tablet in response.json()]


async def test_one_acceptance_joins_every_tablet(client, joined_nurse):
    assert await list_auto_answers(client, joined_nurse) == [False, False, False]


async def test_acceptance_sends_the_inviter_one_mail(family, joined_nurse, mailer, run_job):
    await run_job(deliver_outbox_mails)

    [mail] = [mail for mail in mailer.sent if mail.to == family.owner.row.email]
    assert "joined 3 tablets" in mail.body


async def test_declining_leaves_another_inviters_invitation(client, builder, nurse, post_bulk):
    [invitation] = (await client.get("/invitations", headers=nurse.headers)).json()
    other_family = await builder.create_family()
    await post_bulk("invitations", nurse, [other_family.tablet], other_family.owner)

    await client.delete(f"/invitations/{invitation['id']}", headers=nurse.headers)

    rows = await builder.list_rows(Invitation)
    assert [row.tablet_id for row in rows] == [other_family.tablet.id]


async def test_approval_covers_only_the_chosen_tablets(client, tablets, joined_nurse, post_bulk):
    response = await post_bulk("approvals", joined_nurse, tablets[:2])

    assert response.json() == {"changed_count": 2, "unchanged_count": 0}
    assert sorted(await list_auto_answers(client, joined_nurse)) == [False, True, True]


async def test_new_caregiver_cannot_approve_themselves(tablets, joined_nurse, post_bulk):
    response = await post_bulk("approvals", joined_nurse, tablets, joined_nurse)

    assert response.json()["code"] == "approver_required"


async def test_invitation_skips_tablets_already_joined(family, tablets, post_bulk):
    response = await post_bulk("invitations", family.caregiver, tablets)

    assert response.json() == {"changed_count": 2, "unchanged_count": 1}


async def test_invitations_share_one_mail(family, tablets, post_bulk, mailer, run_job):
    await post_bulk("invitations", family.caregiver, tablets)

    await run_job(deliver_outbox_mails)

    [mail] = mailer.sent
    assert "2 tablets" in mail.body


async def test_removal_covers_memberships_and_invitations(client, family, tablets, post_bulk):
    await post_bulk("invitations", family.caregiver, tablets)

    response = await post_bulk("removals", family.caregiver, tablets)

    assert response.json() == {"changed_count": 3, "unchanged_count": 0}
    for path in ("/tablets", "/invitations"):
        assert (await client.get(path, headers=family.caregiver.headers)).json() == []


async def test_removal_skips_the_owner(family, post_bulk):
    response = await post_bulk("removals", family.owner, [family.tablet], family.caregiver)

    assert response.json() == {"changed_count": 0, "unchanged_count": 1}


async def test_one_foreign_tablet_refuses_the_whole_request(builder, family, tablets, post_bulk):
    other_family = await builder.create_family()

    response = await post_bulk("invitations", family.caller, [*tablets, other_family.tablet])

    assert response.status_code == 404
    assert await builder.list_rows(Invitation) == []
