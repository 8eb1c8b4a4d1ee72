import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError


async def test_signing_out_revokes_the_token(client, family):
    await client.delete("/auth/session", headers=family.owner.headers)

    assert (await client.get("/account", headers=family.owner.headers)).status_code == 401


async def test_signing_out_other_phones_keeps_this_one(client, builder, family):
    other_phone = await builder.create_session(family.owner.row)

    await client.delete("/auth/other-sessions", headers=family.owner.headers)

    assert (await client.get("/account", headers=other_phone.headers)).status_code == 401
    assert (await client.get("/account", headers=family.owner.headers)).status_code == 200
    assert (await client.get("/account", headers=family.caller.headers)).status_code == 200


async def test_signing_out_other_phones_closes_only_their_sockets(
    client, builder, family, connect_socket
):
    other_socket = await connect_socket((await builder.create_session(family.owner.row)).token)
    own_socket = await connect_socket(family.owner.token)

    await client.delete("/auth/other-sessions", headers=family.owner.headers)

    await other_socket.wait_for_event("session:revoked")
    await other_socket.wait_for_event("disconnect")
    assert await own_socket.list_payloads("session:revoked") == []


async def test_signing_out_no_other_phones_closes_no_socket(client, family, connect_socket):
    socket = await connect_socket(family.caller.token)

    await client.delete("/auth/other-sessions", headers=family.owner.headers)

    assert await socket.list_payloads("session:revoked") == []


@pytest.mark.parametrize("token", [None, 7, "", "session_unknown", "device_x", "pairing_x"])
async def test_socket_without_a_valid_token_is_refused(connect_socket, token):
    with pytest.raises(SocketConnectionError):
        await connect_socket(token)


async def test_new_display_name_reaches_the_tablet(client, family, connect_socket):
    device = await connect_socket(family.tablet.token)

    await client.patch(
        "/account", json={"display_name": " Dee  Ann "}, headers=family.owner.headers
    )

    await device.wait_for_event("resource:changed", resource="tablets")
    response = await client.get("/device", headers=family.tablet.headers)
    assert response.json()["contacts"][0]["display_name"] == "Dee Ann"


async def test_new_display_name_invalidates_the_inbox(client, family, connect_socket):
    device = await connect_socket(family.tablet.token)

    await client.patch("/account", json={"display_name": "Dee"}, headers=family.owner.headers)

    changes = await device.list_payloads("resource:changed")
    assert "messages" in {change["resource"] for change in changes}
