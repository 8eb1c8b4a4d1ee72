from uuid import uuid4

OFFER = {"type": "offer", "revision": 1, "sdp": "v=0\r\n"}


async def send_event(socket, event, call_id, **fields):
    return await socket.call(event, {"call_id": call_id, **fields})


async def ring_tablet(socket, family):
    return await send_event(socket, "call:ring", str(uuid4()), tablet_id=str(family.tablet.id))


async def ring_member(socket, account):
    return await send_event(socket, "call:ring", str(uuid4()), account_id=str(account.id))


async def confirm_connection(socket, call_id):
    return await send_event(socket, "call:sync", call_id, is_connected=True)


async def get_call_log(client, family):
    response = await client.get(f"{family.url}/calls", headers=family.owner.headers)
    return response.json()["items"]
