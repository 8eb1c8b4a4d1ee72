from datetime import timedelta

import pytest

from kinlight.alerts.models import Alert
from kinlight.alerts.plus_ending import check_plus_expiry
from kinlight.tablets.models import Tablet


@pytest.fixture
async def family(builder, clock):
    return await builder.create_family(plus_expires_at=clock.now() + timedelta(days=9))


async def test_alerts_come_seven_days_and_one_day_before(builder, family, run_job, clock):
    for _ in range(11):
        await run_job(check_plus_expiry)
        clock.advance(days=1)

    expires_at = family.tablet.row.plus_expires_at
    day_counts = [(expires_at - alert.raised_at).days for alert in await builder.list_rows(Alert)]
    assert sorted(day_counts) == [1, 7]


async def test_renewal_resolves_the_alert(builder, family, run_job, clock):
    clock.advance(days=3)
    await run_job(check_plus_expiry)

    await builder.update_rows(Tablet, plus_expires_at=clock.now() + timedelta(days=30))
    await run_job(check_plus_expiry)

    [alert] = await builder.list_rows(Alert)
    assert alert.resolution == "Plus has been renewed."
