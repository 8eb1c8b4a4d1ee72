import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from kinlight.access.service import authenticate


async def test_sign_out_during_authentication_refuses_the_socket(
    client, family, connect_socket, monkeypatch
):
    async def authenticate_then_sign_out(transaction, credential):
        principal = await authenticate(transaction, credential)
        await client.delete("/auth/session", headers=family.owner.headers)
        return principal

    monkeypatch.setattr("kinlight.realtime.gateway.authenticate", authenticate_then_sign_out)

    with pytest.raises(SocketConnectionError):
        await connect_socket(family.owner.token)
