import pytest

from kinlight.tablets.models import Tablet


@pytest.fixture
async def unlinked_dose(reminder_api, dose):
    """A dose whose deadline passed while no device was linked."""
    await reminder_api.request_json("DELETE", "/device")
    await reminder_api.run_jobs_at("10:16")


async def test_alert_says_that_no_tablet_was_linked(reminder_api, unlinked_dose):
    [alert] = await reminder_api.list_alerts()

    assert "Not confirmed: no tablet was linked." in alert.body


async def test_export_says_that_no_tablet_was_linked(reminder_api, unlinked_dose):
    response = await reminder_api.request("GET", "/history-export")

    assert "Not confirmed: no tablet was linked" in response.text


async def test_history_keeps_the_cause_after_a_replacement(
    reminder_api, builder, clock, unlinked_dose
):
    await builder.update_rows(Tablet, paired_at=clock.now())

    [occurrence] = await reminder_api.list_occurrences()

    assert occurrence["is_tablet_unlinked"]


async def test_unlinking_keeps_the_cause_of_an_earlier_dose(reminder_api, dose):
    await reminder_api.run_jobs_at("10:16")

    await reminder_api.request_json("DELETE", "/device")

    [occurrence] = await reminder_api.list_occurrences()
    assert not occurrence["is_tablet_unlinked"]
