import asyncio
from uuid import uuid4

import pytest

from kinlight.companion import service
from kinlight.tablets.models import Tier

ANSWER = {"question": "When is Dana coming?", "answer": "On Sunday.", "ends_on": None}


async def save_answer(client, family, answer_id=None, member=None, **fields):
    return await client.put(
        f"{family.url}/family-answers/{answer_id or uuid4()}",
        json=ANSWER | fields,
        headers=(member or family.caregiver).headers,
    )


async def list_answers(client, family):
    response = await client.get(f"{family.url}/family-answers", headers=family.tablet.headers)
    return response.json()


async def test_tablet_reads_what_a_caregiver_saved(client, family):
    saved_answer = (await save_answer(client, family, ends_on="2027-01-17")).json()

    assert await list_answers(client, family) == [saved_answer]


async def test_saving_the_same_id_replaces_the_answer(client, family):
    answer_id = uuid4()
    await save_answer(client, family, answer_id)

    await save_answer(client, family, answer_id, answer="On Monday.")

    assert [item["answer"] for item in await list_answers(client, family)] == ["On Monday."]


async def test_concurrent_retries_create_one_answer(client, family):
    answer_id = uuid4()

    responses = await asyncio.gather(*(save_answer(client, family, answer_id) for _ in range(3)))

    assert [response.status_code for response in responses] == [200] * 3
    assert len(await list_answers(client, family)) == 1


async def test_deleted_answer_is_not_listed(client, family):
    answer_id = (await save_answer(client, family)).json()["id"]

    await client.delete(f"{family.url}/family-answers/{answer_id}", headers=family.owner.headers)

    assert await list_answers(client, family) == []


async def test_tablet_is_told_of_a_change(client, family, connect_socket):
    socket = await connect_socket(family.tablet.token)

    await save_answer(client, family)

    await socket.wait_for_event("resource:changed", resource="companion")


@pytest.mark.parametrize("role", ["caller", "tablet"])
async def test_only_caregivers_save_answers(client, family, role):
    assert (await save_answer(client, family, member=getattr(family, role))).status_code == 403


async def test_caller_cannot_list_answers(client, family):
    response = await client.get(f"{family.url}/family-answers", headers=family.caller.headers)

    assert response.status_code == 403


async def test_another_family_cannot_replace_an_answer(client, family, builder):
    answer_id = (await save_answer(client, family)).json()["id"]

    response = await save_answer(client, await builder.create_family(), answer_id)

    assert response.status_code == 404


async def test_another_family_cannot_delete_an_answer(client, family, builder):
    answer_id = (await save_answer(client, family)).json()["id"]
    other_family = await builder.create_family()

    response = await client.delete(
        f"{other_family.url}/family-answers/{answer_id}", headers=other_family.owner.headers
    )

    assert response.status_code == 404
    assert len(await list_answers(client, family)) == 1


async def test_free_tablet_takes_no_answers(client, builder):
    family = await builder.create_family(tier=Tier.FREE)

    assert (await save_answer(client, family)).json()["code"] == "upgrade_required"


@pytest.mark.parametrize("fields", [{"question": "  "}, {"answer": "a" * 241}])
async def test_invalid_field_is_named(client, family, fields):
    assert (await save_answer(client, family, **fields)).json()["fields"].keys() == fields.keys()


async def test_answer_over_the_limit_is_refused(client, family, monkeypatch):
    monkeypatch.setattr(service, "MAX_ANSWER_COUNT", 1)
    await save_answer(client, family)

    assert (await save_answer(client, family)).json()["code"] == "family_answer_limit"
