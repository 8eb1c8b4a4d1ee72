import asyncio

import pytest

from kinlight.pairing.jobs import delete_expired_pairings
from kinlight.pairing.models import Pairing
from kinlight.tablets.models import Tablet

PROFILE = {"recipient_name": "Ruth", "timezone": "America/New_York", "weather_city": "Boston"}


@pytest.fixture
async def account(builder):
    return await builder.create_account()


@pytest.fixture
async def pairing(client):
    return (await client.post("/pairings")).json()


@pytest.fixture
def claim_tablet(client, pairing):
    def claim_tablet(account, **fields):
        body = PROFILE | {"code": pairing["code"]} | fields
        return client.post("/tablets/claim", json=body, headers=account.headers)

    return claim_tablet


@pytest.fixture
def request_token(client, pairing):
    return lambda: client.post(
        "/pairings/token", json={"pairing_secret": pairing["pairing_secret"]}
    )


def fetch_device(client, token_response):
    token = token_response.json()["token"]
    return client.get("/device", headers={"Authorization": f"Bearer {token}"})


async def test_claim_creates_a_free_tablet_that_its_owner_may_call(account, claim_tablet):
    tablet = (await claim_tablet(account, tier="plus")).json()

    assert (tablet["tier"], tablet["role"], tablet["auto_answer"]) == ("free", "owner", True)


async def test_claimed_tablet_gets_a_working_token(client, account, claim_tablet, request_token):
    await claim_tablet(account)

    response = await fetch_device(client, await request_token())

    assert response.json()["recipient_name"] == "Ruth"


async def test_waiting_tablet_is_told_of_the_claim(account, pairing, claim_tablet, connect_socket):
    socket = await connect_socket(pairing["pairing_secret"])

    tablet = (await claim_tablet(account)).json()

    assert await socket.wait_for_event("tablet:claimed") == {"tablet_id": tablet["id"]}


async def test_code_matches_without_case_spaces_or_hyphens(account, pairing, claim_tablet):
    code = pairing["code"].lower()

    assert (await claim_tablet(account, code=f" {code[:4]} - {code[4:]}")).status_code == 200


async def test_code_expires_after_fifteen_minutes(account, clock, claim_tablet, request_token):
    clock.advance(minutes=15)

    assert (await claim_tablet(account)).json()["code"] == "invalid_pairing_code"
    assert (await request_token()).json()["code"] == "pairing_expired"


async def test_concurrent_retries_of_a_claim_create_one_tablet(account, builder, claim_tablet):
    responses = await asyncio.gather(*(claim_tablet(account) for _ in range(3)))

    [tablet] = await builder.list_rows(Tablet)
    assert [response.json()["id"] for response in responses] == [str(tablet.id)] * 3


async def test_claimed_code_is_useless_to_another_account(account, builder, claim_tablet):
    await claim_tablet(account)

    assert (await claim_tablet(await builder.create_account())).status_code == 422


async def test_no_token_is_issued_before_the_claim(request_token):
    assert (await request_token()).json()["code"] == "pairing_pending"


async def test_code_alone_yields_no_token(client, account, pairing, claim_tablet):
    await claim_tablet(account)

    response = await client.post("/pairings/token", json={"pairing_secret": pairing["code"]})

    assert response.status_code == 410


async def test_pairing_secret_is_not_a_bearer_token(client, account, pairing, claim_tablet):
    await claim_tablet(account)
    headers = {"Authorization": f"Bearer {pairing['pairing_secret']}"}

    assert (await client.get("/device", headers=headers)).status_code == 401


async def test_lost_token_is_replaced(client, account, clock, claim_tablet, request_token):
    await claim_tablet(account)
    lost_response = await request_token()
    clock.advance(hours=1)

    new_response = await request_token()

    assert (await fetch_device(client, lost_response)).status_code == 401
    assert (await fetch_device(client, new_response)).status_code == 200


async def test_no_token_is_issued_once_one_is_used(client, account, claim_tablet, request_token):
    await claim_tablet(account)
    await fetch_device(client, await request_token())

    assert (await request_token()).status_code == 410


async def test_replacement_takes_over_the_tablet(client, family, claim_tablet, request_token):
    await claim_tablet(family.caregiver, tablet_id=str(family.tablet.id))

    device = (await fetch_device(client, await request_token())).json()

    assert (device["id"], device["tier"]) == (str(family.tablet.id), "plus")
    assert (await client.get("/device", headers=family.tablet.headers)).status_code == 401


async def test_wrong_code_leaves_the_old_device_linked(client, family, claim_tablet):
    await claim_tablet(family.owner, tablet_id=str(family.tablet.id), code="WRONG")

    assert (await client.get("/device", headers=family.tablet.headers)).status_code == 200


async def test_only_caregivers_replace_a_device(account, family, claim_tablet):
    tablet_id = str(family.tablet.id)

    assert (await claim_tablet(family.caller, tablet_id=tablet_id)).status_code == 403
    assert (await claim_tablet(account, tablet_id=tablet_id)).status_code == 404


async def test_failed_claims_count_toward_the_limit(account, claim_tablet):
    for _ in range(60):
        await claim_tablet(account, code="WRONG")

    assert (await claim_tablet(account)).status_code == 429


async def test_invalid_profile_names_its_fields(account, claim_tablet):
    response = await claim_tablet(account, recipient_name="  ", timezone="Mars/Base")

    assert response.json()["fields"] == {
        "recipient_name": "This is required.",
        "timezone": "Choose a time zone from the list.",
    }


async def test_expired_pairings_are_deleted(builder, clock, pairing, run_job):
    clock.advance(minutes=15)

    await run_job(delete_expired_pairings)

    assert await builder.list_rows(Pairing) == []
