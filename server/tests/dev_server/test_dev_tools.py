from dataclasses import replace

import httpx
import pytest

from dev.app import create_dev_app
from dev.seed.all import seed_database
from dev.tools import DevTools
from kinlight.accounts.models import Account
from kinlight.transaction import open_transaction


@pytest.fixture
def dev_tools():
    return DevTools(app_url="http://localhost:8081")


@pytest.fixture
def services(services, dev_tools):
    return replace(services, clock=dev_tools.clock)


@pytest.fixture
async def dev_client(runtime, dev_tools):
    transport = httpx.ASGITransport(create_dev_app(runtime, dev_tools))
    async with httpx.AsyncClient(transport=transport, base_url="http://server") as client:
        yield client


@pytest.mark.parametrize("path", ["/dev", "/dev/login", "/dev/mail", "/dev/clock"])
async def test_production_app_has_no_dev_route(client, path):
    assert (await client.post(path)).status_code == 404


async def test_seeding_twice_inserts_one_family(builder, runtime):
    for _ in range(2):
        async with open_transaction(runtime) as transaction:
            await seed_database(transaction)

    assert len(await builder.list_rows(Account)) == 3


async def test_clock_jump_leaves_a_connected_tablet_online(dev_client, family):
    await dev_client.post("/dev/clock", json={"advance_s": 3600})

    assert (await dev_client.get(family.url, headers=family.owner.headers)).json()["is_online"]
