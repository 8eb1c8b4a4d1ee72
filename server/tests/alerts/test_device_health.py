import asyncio

import pytest

from kinlight.alerts.device_health import check_device_health
from kinlight.alerts.models import Alert
from kinlight.tablets.models import Tablet


@pytest.fixture
def run_server(run_job, clock):
    """Let time pass with the job running, as it does while the server is up."""

    async def run_server(minutes):
        await run_job(check_device_health)
        for _ in range(int(minutes * 2)):
            clock.advance(seconds=30)
            await run_job(check_device_health)

    return run_server


@pytest.fixture
def record_heartbeat(builder, clock, run_job):
    async def record_heartbeat(**columns):
        await builder.update_rows(Tablet, last_seen_at=clock.now(), **columns)
        await run_job(check_device_health)

    return record_heartbeat


@pytest.fixture
def list_alert_states(builder, family):
    async def list_alert_states():
        alerts = sorted(await builder.list_rows(Alert), key=lambda alert: alert.raised_at)
        return [(alert.kind, "resolved" if alert.resolved_at else "raised") for alert in alerts]

    return list_alert_states


async def test_silence_under_15_minutes_raises_nothing(run_server, list_alert_states):
    await run_server(minutes=14.5)

    assert await list_alert_states() == []


async def test_silence_of_15_minutes_raises_an_alert(run_server, list_alert_states):
    await run_server(minutes=15)

    assert await list_alert_states() == [("tablet_offline", "raised")]


async def test_resolution_names_the_day_of_the_return(
    builder, family, run_server, record_heartbeat
):
    await run_server(minutes=15)
    await record_heartbeat()

    [alert] = await builder.list_rows(Alert)
    assert alert.resolution.startswith("Ruth's tablet was back online by Jan 11 at ")


async def test_each_outage_raises_one_alert(run_server, record_heartbeat, list_alert_states):
    await run_server(minutes=35)
    await record_heartbeat()
    await run_server(minutes=15)

    expected_states = [("tablet_offline", "resolved"), ("tablet_offline", "raised")]
    assert await list_alert_states() == expected_states


async def test_server_restart_raises_nothing(
    run_server, record_heartbeat, list_alert_states, clock
):
    await run_server(minutes=2)
    clock.advance(hours=1)

    await run_server(minutes=0.5)
    await record_heartbeat()
    await run_server(minutes=5)

    assert await list_alert_states() == []


async def test_tablet_that_stays_silent_after_a_restart_is_reported(
    run_server, list_alert_states, clock
):
    await run_server(minutes=2)
    clock.advance(hours=1)

    await run_server(minutes=1)

    assert await list_alert_states() == [("tablet_offline", "raised")]


async def test_unlinked_tablet_raises_nothing(builder, run_server, list_alert_states):
    await builder.update_rows(Tablet, paired_at=None, device_token=None)

    await run_server(minutes=16)

    assert await list_alert_states() == []


@pytest.mark.parametrize(
    ("battery_level", "is_charging", "expected_count"),
    [(19, False, 1), (20, False, 0), (5, True, 0), (5, None, 0), (None, False, 0)],
)
async def test_battery_alert_needs_a_low_level_and_no_charger(
    record_heartbeat, list_alert_states, battery_level, is_charging, expected_count
):
    await record_heartbeat(battery_level=battery_level, is_charging=is_charging)

    assert await list_alert_states() == [("battery_low", "raised")] * expected_count


async def test_wavering_battery_level_raises_one_alert(record_heartbeat, list_alert_states, clock):
    for battery_level in (19, 21, 18):
        clock.advance(seconds=30)
        await record_heartbeat(battery_level=battery_level, is_charging=False)

    assert await list_alert_states() == [("battery_low", "raised")]


async def test_charging_resolves_the_battery_alert(record_heartbeat, list_alert_states):
    await record_heartbeat(battery_level=10, is_charging=False)

    await record_heartbeat(is_charging=True)

    assert await list_alert_states() == [("battery_low", "resolved")]


async def test_concurrent_processes_raise_one_alert(builder, run_job, list_alert_states):
    await builder.update_rows(Tablet, battery_level=10, is_charging=False)

    await asyncio.gather(*(run_job(check_device_health) for _ in range(3)))

    assert await list_alert_states() == [("battery_low", "raised")]
