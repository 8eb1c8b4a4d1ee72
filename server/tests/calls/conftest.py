import pytest

from tests.calls.protocol import confirm_connection, ring_tablet, send_event


@pytest.fixture
async def tablet_socket(family, connect_socket):
    return await connect_socket(family.tablet.token)


@pytest.fixture
async def phone_socket(family, connect_socket):
    """The socket of Lily, the member with the caller role."""
    return await connect_socket(family.caller.token)


@pytest.fixture
async def ringing_call_id(family, tablet_socket, phone_socket):
    return (await ring_tablet(phone_socket, family))["data"]["call_id"]


@pytest.fixture
async def connected_call_id(tablet_socket, ringing_call_id):
    await send_event(tablet_socket, "call:answer", ringing_call_id)
    await confirm_connection(tablet_socket, ringing_call_id)
    return ringing_call_id
