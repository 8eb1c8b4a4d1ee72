from datetime import UTC, datetime
from uuid import UUID

import pytest

from kinlight.calls.turn import create_ice_servers
from tests.calls.protocol import ring_tablet

TURN_URLS = ["turn:127.0.0.1:3478"]


@pytest.fixture
def config_overrides():
    return {"turn_urls": TURN_URLS, "turn_secret": "turn-secret"}


def test_credential_is_the_hmac_of_a_username_that_expires_in_a_day(config):
    [server] = create_ice_servers(config, UUID(int=0), datetime(2027, 1, 1, tzinfo=UTC))
    assert server.username == "1798848000:00000000-0000-0000-0000-000000000000"
    # printf %s USERNAME | openssl dgst -binary -sha1 -hmac turn-secret | base64
    assert server.credential == "+ZMtxchBimKxvO6hM5oKY2LLQxQ="


async def test_both_parties_receive_credentials(family, tablet_socket, phone_socket):
    reply = await ring_tablet(phone_socket, family)
    ring = await tablet_socket.wait_for_event("call:ring")
    assert reply["data"]["ice_servers"][0]["urls"] == ring["ice_servers"][0]["urls"] == TURN_URLS


async def test_refused_ring_receives_no_credentials(clock, family, phone_socket):
    clock.advance(minutes=2)
    assert (await ring_tablet(phone_socket, family))["data"]["ice_servers"] == []
