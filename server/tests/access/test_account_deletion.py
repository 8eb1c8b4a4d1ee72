from uuid import uuid4

import pytest

from dev.seed.all import seed_database
from kinlight.accounts.models import Account
from kinlight.features import JOB_REGISTRIES
from kinlight.reminders.models import Reminder
from kinlight.tablets.models import Tablet
from kinlight.transaction import open_transaction
from tests.access.scenario import REMINDER, TODAY
from tests.database_dump import dump_rows, find_rows
from tests.media.files import add_photo, list_stored_files

# Tables whose rows belong to no account: keyed hashes, and the server's own uptime.
ANONYMOUS_TABLES = ("rate_limit_counters", "heartbeat_monitor")


@pytest.fixture
async def scenario(create_scenario):
    return await create_scenario()


@pytest.fixture
def run_all_jobs(run_job):
    async def run_all_jobs():
        for registry in JOB_REGISTRIES:
            for job in registry.intervals_s:
                await run_job(job)

    return run_all_jobs


async def test_deleting_every_seeded_account_empties_the_database_and_the_media_directory(
    client, builder, config, runtime, run_all_jobs
):
    async with open_transaction(runtime) as transaction:
        await seed_database(transaction)
    await run_all_jobs()
    assert list_stored_files(config)

    for account in await builder.list_rows(Account):
        session = await builder.create_session(account)
        await client.delete("/account", headers=session.headers)

    assert [row for row in await dump_rows(runtime) if not row.startswith(ANONYMOUS_TABLES)] == []
    assert list_stored_files(config) == []


async def test_nothing_of_an_owner_or_their_tablet_remains(client, config, runtime, scenario):
    owner, tablet = scenario.family.owner, scenario.family.tablet
    await scenario.fill_placeholders(
        ["{reminder_id}", "{alert_id}", "{answer_id}", "{meeting_id}", "{invitation_id}"]
    )
    await scenario.fill_placeholders(["{message_key}", "{photo_id}", "{track_id}", "{image_key}"])
    await client.post("/auth/code", json={"email": owner.row.email})

    await client.delete("/account", headers=owner.headers)

    assert await find_rows(runtime, owner.id, owner.row.email, "Dana", tablet.id, "Ruth") == []
    assert list_stored_files(config) == []


async def test_nothing_of_a_caregiver_remains_on_anothers_tablet(
    client, clock, config, mailer, runtime, scenario, connect_socket, run_all_jobs
):
    family, caregiver = scenario.family, scenario.family.caregiver
    mailer.is_available = False
    await add_photo(client, family, caregiver, caption="By Marcus")
    message = {"id": str(uuid4()), "kind": "text", "body": "From Marcus"}
    await scenario.send_request(caregiver, "POST", "/messages", message)
    await scenario.send_request(caregiver, "PATCH", "/settings", {"home_message": "Love, Marcus"})
    invitation = {"email": "alma@example.com", "role": "caller"}
    await scenario.send_request(caregiver, "POST", "/invitations", invitation)
    alert_id = await scenario.fill_placeholders("{alert_id}")
    await client.post(f"/alerts/{alert_id}/acknowledgement", headers=caregiver.headers)
    device = await connect_socket(family.tablet.token)
    await device.call("call:ring", {"call_id": str(uuid4()), "account_id": str(caregiver.id)})
    reminder = await scenario.send_request(caregiver, "POST", "/reminders", REMINDER)
    clock.advance(hours=2)
    await run_all_jobs()
    done_path = f"/reminders/{reminder['id']}/occurrences/{TODAY}/done"
    await scenario.send_request(caregiver, "PUT", done_path)
    await run_all_jobs()

    await client.delete("/account", headers=caregiver.headers)

    assert await find_rows(runtime, caregiver.id, caregiver.row.email, "Marcus") == []
    assert list_stored_files(config) == []


async def test_reminders_on_anothers_tablet_keep_running(client, builder, scenario):
    await scenario.send_request(scenario.family.caregiver, "POST", "/reminders", REMINDER)

    await client.delete("/account", headers=scenario.family.caregiver.headers)

    [reminder] = await builder.list_rows(Reminder)
    assert reminder.enabled
    assert reminder.next_due_at is not None


async def test_other_families_are_untouched(client, builder, scenario):
    await client.delete("/account", headers=scenario.family.owner.headers)

    assert [tablet.recipient_name for tablet in await builder.list_rows(Tablet)] == ["Neighbor"]


async def test_sockets_of_the_account_and_its_tablets_are_closed(client, family, connect_socket):
    sockets = [await connect_socket(actor.token) for actor in (family.owner, family.tablet)]

    await client.delete("/account", headers=family.owner.headers)

    for socket in sockets:
        await socket.wait_for_event("disconnect")
    assert (await client.get("/device", headers=family.tablet.headers)).status_code == 401


async def test_preview_lists_what_goes_and_who_is_affected(client, builder, scenario):
    owner = scenario.family.owner
    await builder.add_member(scenario.actors["other_device"], owner, "caregiver")

    preview = (await client.get("/account/deletion-preview", headers=owner.headers)).json()

    [owned_tablet] = preview["owned_tablets"]
    assert [member["display_name"] for member in owned_tablet["other_members"]] == [
        "Marcus",
        "Lily",
    ]
    assert [tablet["recipient_name"] for tablet in preview["joined_tablets"]] == ["Neighbor"]
