import asyncio

from kinlight.hashing import hash_token
from kinlight.realtime.device_lookup import DeviceLookup
from kinlight.tablets.models import Tablet


async def test_concurrent_lookups_share_one_query(builder, family, runtime, executed_statements):
    tablets = [family.tablet, await builder.create_tablet(family.owner)]
    lookup = DeviceLookup(runtime)
    executed_statements.clear()

    ids = await asyncio.gather(*(lookup.find_tablet_id(hash_token(item.token)) for item in tablets))

    assert (ids, len(executed_statements)) == ([tablet.id for tablet in tablets], 1)


async def test_unknown_token_has_no_tablet(family, runtime):
    assert await DeviceLookup(runtime).find_tablet_id(hash_token("device_unknown")) is None


async def test_first_connection_still_retires_the_pairing_secret(builder, connect_socket):
    family = await builder.create_family(pairing_secret="secret-hash")

    await connect_socket(family.tablet.token)

    [tablet] = await builder.list_rows(Tablet)
    assert tablet.pairing_secret is None
