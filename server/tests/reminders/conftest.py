import pytest

from tests.reminders.support import ReminderApi


@pytest.fixture
def reminder_api(client, family, runtime, builder):
    return ReminderApi(client, family, runtime, builder)


@pytest.fixture
async def dose(reminder_api):
    """A daily medication at 10:00."""
    return await reminder_api.create_reminder()
