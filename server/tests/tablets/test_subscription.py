from datetime import timedelta

from kinlight.subscription.service import grant_plus
from kinlight.tablets.models import Tier
from kinlight.transaction import open_transaction
from tests.fakes import START_TIME


async def grant_days(runtime, family, day_count):
    async with open_transaction(runtime) as transaction:
        return await grant_plus(transaction, family.tablet.id, timedelta(days=day_count))


async def test_grant_unlocks_plus_features(client, builder, runtime):
    family = await builder.create_family(tier=Tier.FREE)

    await grant_days(runtime, family, 30)

    assert (
        "calls" in (await client.get("/device", headers=family.tablet.headers)).json()["features"]
    )


async def test_grant_adds_to_the_remaining_time(builder, runtime):
    family = await builder.create_family(plus_expires_at=START_TIME + timedelta(days=5))

    assert await grant_days(runtime, family, 30) == START_TIME + timedelta(days=35)


async def test_grant_after_a_lapse_starts_now(builder, runtime):
    family = await builder.create_family(plus_expires_at=START_TIME - timedelta(days=5))

    assert await grant_days(runtime, family, 30) == START_TIME + timedelta(days=30)


async def test_tier_is_free_from_the_moment_of_expiry(client, builder):
    family = await builder.create_family(plus_expires_at=START_TIME)

    tablet = (await client.get(family.url, headers=family.owner.headers)).json()

    assert tablet["tier"] == "free"
    assert tablet["features"] == ["slideshow", "text_messages", "reminders"]


async def test_client_cannot_set_its_tier(client, builder):
    family = await builder.create_family(tier=Tier.FREE)

    response = await client.patch(family.url, json={"tier": "plus"}, headers=family.owner.headers)

    assert response.json()["tier"] == "free"
