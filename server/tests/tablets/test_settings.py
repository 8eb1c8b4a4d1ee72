import pytest


@pytest.fixture
def update_settings(client, family):
    def update_settings(actor=family.owner, **changes):
        return client.patch(f"{family.url}/settings", json=changes, headers=actor.headers)

    return update_settings


async def test_tablet_reads_the_home_message_with_its_author(client, family, update_settings):
    await update_settings(family.caregiver, home_message="Lunch with Sam Sunday")

    settings = (await client.get(f"{family.url}/settings", headers=family.tablet.headers)).json()

    assert settings["home_message"] == "Lunch with Sam Sunday"
    assert settings["home_message_author_name"] == "Marcus"


async def test_change_reaches_the_tablet_but_not_a_caller(family, update_settings, connect_socket):
    device = await connect_socket(family.tablet.token)
    caller = await connect_socket(family.caller.token)

    await update_settings(volume=30)

    await device.wait_for_event("resource:changed", resource="settings")
    assert await caller.list_payloads("resource:changed") == []


async def test_omitted_fields_keep_their_values(update_settings):
    before = (await update_settings(home_message="Hello", shuffle=False)).json()

    after = (await update_settings(volume=30)).json()

    assert after == before | {"volume": 30}


async def test_resending_the_same_message_keeps_its_author(family, update_settings):
    await update_settings(home_message="Hello")

    response = await update_settings(family.caregiver, home_message="Hello")

    assert response.json()["home_message_author_name"] == "Dana"


async def test_new_message_does_not_inherit_the_old_end_date(update_settings):
    await update_settings(home_message="Lunch", home_message_ends_on="2027-01-17")

    response = await update_settings(home_message="Love you")

    assert response.json()["home_message_ends_on"] is None


async def test_end_date_is_compared_in_the_tablets_zone(clock, update_settings):
    clock.advance(hours=12)

    response = await update_settings(home_message="Good night", home_message_ends_on="2027-01-11")

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field", "value", "expected_sentence"),
    [
        ("home_message", "x" * 201, "Use 200 characters or fewer."),
        ("home_message", "a\x00b", "Remove the unsupported characters."),
        ("home_message_ends_on", "2027-01-10", "Choose today or a later date."),
        ("slide_interval_s", 4, "Use 5 or more."),
        ("idle_delay_s", 601, "Use 600 or less."),
        ("volume", 10**30, "Use 100 or less."),
        ("volume", None, "Input should be a valid integer."),
        ("night_start", "21:00Z", "Enter a time without a time zone."),
        ("emergency_number", "call Dana", "Enter a phone number, such as 911."),
    ],
)
async def test_invalid_value_names_its_field(update_settings, field, value, expected_sentence):
    response = await update_settings(**{field: value})

    assert response.json()["fields"] == {field: expected_sentence}


async def test_refused_update_changes_nothing(update_settings):
    await update_settings(volume=5, home_message="Hello", home_message_ends_on="2020-01-01")

    assert (await update_settings()).json()["volume"] == 80
