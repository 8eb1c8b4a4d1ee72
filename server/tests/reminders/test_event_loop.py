import threading

from kinlight.reminders import definition
from kinlight.reminders.recurrence import build_series


async def test_rule_is_expanded_off_the_event_loop(reminder_api, monkeypatch):
    threads = []

    def record_thread(*arguments):
        threads.append(threading.current_thread())
        return build_series(*arguments)

    monkeypatch.setattr(definition, "build_series", record_thread)

    await reminder_api.create_reminder(rrule="FREQ=DAILY;COUNT=3")

    [thread] = threads
    assert thread is not threading.current_thread()
