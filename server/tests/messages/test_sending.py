import asyncio
from uuid import uuid4

import pytest

from kinlight.alerts.models import Alert, AlertKind
from kinlight.messages.models import Message
from kinlight.tablets.models import Tablet, Tier
from tests.media.files import create_video, upload_file
from tests.messages.helpers import list_inbox, post_message, send_photo, send_reply, send_text


async def test_free_tablet_receives_text(client, builder):
    family = await builder.create_family(tier=Tier.FREE)
    await send_text(client, family, family.caller, "  Hello, Grandma  ")
    [message] = await list_inbox(client, family)
    assert (message["sender_name"], message["body"]) == ("Lily", "Hello, Grandma")


async def test_tablet_is_told_of_a_new_message(client, family, connect_socket):
    socket = await connect_socket(family.tablet.token)
    await send_text(client, family, family.owner)
    await socket.wait_for_event("resource:changed", resource="messages")
    assert len(await list_inbox(client, family)) == 1


@pytest.mark.parametrize("body", [None, "   ", "x" * 501, "a\x00b"])
async def test_invalid_text_names_the_body(client, family, body):
    response = await post_message(client, family, family.owner, body=body)
    assert (response.status_code, list(response.json()["fields"])) == (422, ["body"])


async def test_concurrent_retries_store_one_message(client, family, builder):
    fields = {"id": str(uuid4()), "body": "Hello"}
    responses = await asyncio.gather(
        *(post_message(client, family, family.owner, **fields) for _ in range(4))
    )
    assert {response.status_code for response in responses} == {201}
    assert len(await builder.list_rows(Message)) == 1


async def test_id_of_another_family_reveals_nothing(client, family, builder):
    other_family = await builder.create_family()
    message = await send_text(client, other_family, other_family.owner, "Private")
    response = await post_message(client, family, family.owner, id=message["id"], body="Hi")
    assert response.status_code == 409
    assert "Private" not in response.text


async def test_video_message_carries_its_media_key(client, family):
    media_key = await upload_file(client, family, create_video())
    await post_message(client, family, family.owner, kind="video", media_key=media_key)
    [message] = await list_inbox(client, family)
    assert (message["kind"], message["media_key"]) == ("video", media_key)


async def test_photo_needs_plus(client, builder):
    family = await builder.create_family(tier=Tier.FREE)
    assert (await send_photo(client, family, family.owner)).json()["code"] == "upgrade_required"


async def test_retry_of_a_stored_photo_succeeds_after_plus_ends(client, family, builder):
    message = (await send_photo(client, family, family.owner)).json()
    await builder.update_rows(Tablet, tier=Tier.FREE)
    fields = {name: message[name] for name in ("id", "kind", "media_key")}
    assert (await post_message(client, family, family.owner, **fields)).status_code == 201


async def test_image_is_refused_as_a_video(client, family):
    media_key = await upload_file(client, family)
    response = await post_message(client, family, family.owner, kind="video", media_key=media_key)
    assert response.status_code == 422


async def test_tablet_sends_a_photo_in_the_recipient_name(client, family):
    message = (await send_photo(client, family, family.tablet)).json()
    assert (message["sender_id"], message["sender_name"]) == (None, "Ruth")


async def test_tablet_cannot_send_free_text(client, family):
    assert (await post_message(client, family, family.tablet, body="Hi")).status_code == 403


async def test_member_cannot_reply_for_the_recipient(client, family):
    message = await send_text(client, family, family.owner)
    response = await post_message(
        client, family, family.owner, quick_reply="heart", reply_to_id=message["id"]
    )
    assert response.status_code == 403


async def test_call_me_raises_a_call_request_for_the_sender(client, family, builder):
    await send_reply(client, family, await send_text(client, family, family.caller), "call_me")
    [alert] = await builder.list_rows(Alert)
    assert (alert.kind, alert.target_account_id) == (AlertKind.CALL_REQUEST, family.caller.id)


async def test_call_me_does_not_alert_a_removed_member(client, family, builder):
    message = await send_text(client, family, family.caller)
    await client.delete(f"{family.url}/contacts/{family.caller.id}", headers=family.owner.headers)
    await send_reply(client, family, message, "call_me")
    assert await builder.list_rows(Alert) == []
