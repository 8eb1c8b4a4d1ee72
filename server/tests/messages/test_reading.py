from datetime import timedelta

import pytest

from kinlight.messages.inbox import RECENT_LIMIT
from kinlight.messages.models import Message, MessageKind
from kinlight.tablets.models import Tablet, Tier
from tests.media.files import list_stored_files
from tests.messages.helpers import list_inbox, list_thread, send_photo, send_reply, send_text


@pytest.fixture
def insert_history(builder, family, clock):
    async def insert(message_count):
        await builder.insert_rows(
            *(
                Message(
                    tablet_id=family.tablet.id,
                    sender_id=family.owner.id,
                    kind=MessageKind.TEXT,
                    body=str(index),
                    created_at=clock.now() + timedelta(seconds=index + 1),
                    seen_at=clock.now(),
                )
                for index in range(message_count)
            )
        )

    return insert


async def mark_seen(client, family, message, actor=None):
    url = f"{family.url}/messages/{message['id']}/seen"
    return await client.put(url, headers=(actor or family.tablet).headers)


async def delete_message(client, family, message, actor):
    return await client.delete(f"{family.url}/messages/{message['id']}", headers=actor.headers)


async def test_caller_sees_only_own_messages_and_their_replies(client, family):
    await send_reply(
        client, family, await send_text(client, family, family.owner, "Pills"), "heart"
    )
    await send_reply(client, family, await send_text(client, family, family.caller, "Hi"))
    thread = await list_thread(client, family, family.caller)
    assert {message["body"] for message in thread} == {"Hi", "Thank you"}


async def test_caregiver_sees_every_message(client, family):
    await send_reply(client, family, await send_text(client, family, family.caller))
    thread = await list_thread(client, family, family.caregiver)
    assert {(item["sender_name"], item["addressee_name"]) for item in thread} == {
        ("Lily", None),
        ("Ruth", "Lily"),
    }


@pytest.mark.parametrize(("sender", "expected_count"), [("caller", 1), ("owner", 0)])
async def test_caller_is_told_only_of_own_messages(
    client, family, connect_socket, sender, expected_count
):
    socket = await connect_socket(family.caller.token)
    await send_text(client, family, getattr(family, sender))
    changes = await socket.list_payloads("resource:changed")
    assert [change["resource"] for change in changes].count("messages") == expected_count


async def test_pages_list_each_message_once_newest_first(client, family, insert_history):
    await insert_history(60)
    url, headers = f"{family.url}/messages", family.owner.headers
    first_page = (await client.get(url, headers=headers)).json()
    last_page = (
        await client.get(url, headers=headers, params={"cursor": first_page["next_cursor"]})
    ).json()
    bodies = [message["body"] for message in first_page["items"] + last_page["items"]]
    assert bodies == [str(index) for index in reversed(range(60))]


async def test_inbox_keeps_an_old_unseen_message_beside_the_latest(client, family, insert_history):
    await send_text(client, family, family.owner, "Unseen")
    await insert_history(RECENT_LIMIT + 10)
    inbox = await list_inbox(client, family)
    assert (len(inbox), inbox[-1]["body"]) == (RECENT_LIMIT + 1, "Unseen")


async def test_inbox_omits_the_recipient_replies(client, family):
    await send_reply(client, family, await send_text(client, family, family.owner))
    assert [message["sender_name"] for message in await list_inbox(client, family)] == ["Dana"]


async def test_inbox_hides_photos_after_plus_ends(client, family, builder):
    await send_photo(client, family, family.owner)
    await builder.update_rows(Tablet, tier=Tier.FREE)
    assert await list_inbox(client, family) == []


async def test_repeated_seen_report_keeps_the_first_time(client, family, clock, builder):
    message = await send_text(client, family, family.owner)
    expected_seen_at = clock.now()
    await mark_seen(client, family, message)
    clock.advance(minutes=5)
    await mark_seen(client, family, message)
    assert [row.seen_at for row in await builder.list_rows(Message)] == [expected_seen_at]


async def test_member_cannot_mark_a_message_seen(client, family):
    message = await send_text(client, family, family.owner)
    assert (await mark_seen(client, family, message, family.owner)).status_code == 403


async def test_deleted_message_leaves_the_inbox(client, family):
    await delete_message(
        client, family, await send_text(client, family, family.caller), family.caller
    )
    assert await list_inbox(client, family) == []


async def test_deleting_a_message_deletes_its_file(client, family, config):
    message = (await send_photo(client, family, family.caller)).json()
    await delete_message(client, family, message, family.caller)
    assert list_stored_files(config) == []


async def test_caller_cannot_delete_another_member_message(client, family):
    message = await send_text(client, family, family.owner)
    assert (await delete_message(client, family, message, family.caller)).status_code == 404


async def test_message_of_another_family_is_not_found(client, family, builder):
    other_family = await builder.create_family()
    message = await send_text(client, other_family, other_family.owner)
    responses = [
        await mark_seen(client, family, message),
        await send_reply(client, family, message),
        await delete_message(client, family, message, family.owner),
    ]
    assert [response.status_code for response in responses] == [404, 404, 404]
