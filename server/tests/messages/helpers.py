from uuid import uuid4

from tests.media.files import upload_file


async def post_message(client, family, actor, **fields):
    body = {"id": str(uuid4()), "kind": "text"} | fields
    return await client.post(f"{family.url}/messages", json=body, headers=actor.headers)


async def send_text(client, family, actor, body="Hello"):
    return (await post_message(client, family, actor, body=body)).json()


async def send_photo(client, family, actor):
    media_key = await upload_file(client, family, actor=actor)
    return await post_message(client, family, actor, kind="photo", media_key=media_key)


async def send_reply(client, family, message, quick_reply="thank_you", **fields):
    return await post_message(
        client, family, family.tablet, quick_reply=quick_reply, reply_to_id=message["id"], **fields
    )


async def list_thread(client, family, actor):
    return (await client.get(f"{family.url}/messages", headers=actor.headers)).json()["items"]


async def list_inbox(client, family):
    return (await client.get(f"{family.url}/inbox", headers=family.tablet.headers)).json()
