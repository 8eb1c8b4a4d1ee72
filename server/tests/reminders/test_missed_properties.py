from datetime import timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from kinlight.alerts.models import Alert
from kinlight.reminders.answers import merge_report
from kinlight.reminders.models import EventState, ReminderEvent
from kinlight.reminders.schemas import OccurrenceReport
from tests.alerts.support import deliver_notifications, list_subjects
from tests.reminders.support import TODAY, ReminderApi, build_report, to_instant

DUE_AT = to_instant("10:00")
REMINDER = {"id": "0" * 32, "next_local_date": TODAY, "next_due_at": DUE_AT.isoformat()}


@st.composite
def generate_histories(draw):
    """What a tablet can report for one occurrence, in order: each state with its snooze count."""
    snooze_count = draw(st.integers(0, 3))
    history = [("shown", 0)]
    for count in range(1, snooze_count + 1):
        history += [("snoozed", count), ("shown", count)]
    history.append((draw(st.sampled_from(["done", "missed"])), snooze_count))
    return history[: draw(st.just(len(history)) | st.integers(0, len(history)))]


def generate_deliveries(history):
    """Every report at least once, in any order."""
    repeats = st.lists(st.sampled_from(history), max_size=3) if history else st.just([])
    return repeats.flatmap(lambda repeated: st.permutations(history + repeated))


def merge_history(history):
    deadline_at = DUE_AT + timedelta(minutes=15)
    event = ReminderEvent(state=EventState.PENDING, snooze_count=0, deadline_at=deadline_at)
    for state, snooze_count in history:
        report = OccurrenceReport(**build_report(REMINDER, state, snooze_count, DUE_AT))
        merge_report(event, report, DUE_AT + timedelta(minutes=30))
    return event.state, event.missed_reason, event.snooze_count, event.deadline_at, event.acted_at


@settings(derandomize=True, deadline=None, max_examples=300)
@given(generate_histories(), st.data())
def test_repeated_and_reordered_reports_give_the_same_event(history, data):
    assert merge_history(data.draw(generate_deliveries(history))) == merge_history(history)


# Minutes by which the clock moves (back, when negative), and whether the server restarts.
steps = st.tuples(st.integers(-5, 20), st.booleans())


@settings(
    derandomize=True,
    deadline=None,
    max_examples=30,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(history=generate_histories(), data=st.data())
async def test_any_delivery_ends_in_the_reported_state_with_one_alert(
    client, runtime, builder, clock, mailer, history, data
):
    clock.set_time(to_instant("09:00"))
    api = ReminderApi(client, await builder.create_family(), runtime, builder)
    dose = await api.create_reminder(rrule="FREQ=DAILY;COUNT=1")
    await api.run_jobs_at("10:00")

    for state, snooze_count in data.draw(generate_deliveries(history)):
        minute_count, has_restarted = data.draw(steps)
        clock.advance(minutes=minute_count)
        if has_restarted:
            runtime.available_since = clock.now()
        await api.run_jobs()
        await api.send_reports(build_report(dose, state, snooze_count))
        await deliver_notifications(runtime)
    await api.run_jobs_at("23:00")
    await deliver_notifications(runtime)

    last_state = history[-1][0] if history else None
    expected_state = {"done": "done", "missed": "no_answer"}.get(last_state, "not_confirmed")
    alerts: list[Alert] = await api.list_alerts()
    subjects = list_subjects(mailer, api.family.owner)
    assert await api.list_states() == [expected_state]
    assert sum(alert.resolved_at is None for alert in alerts) == (0 if last_state == "done" else 1)
    assert sum(not subject.startswith("Resolved") for subject in subjects) == len(alerts) <= 1
