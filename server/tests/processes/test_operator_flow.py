"""The commands and routes that operators' scripts use, with only the required environment."""

import asyncio
import re
from uuid import uuid4

import pytest

from tests.media.files import create_image
from tests.processes.server_process import KINLIGHT_COMMAND

EMAIL = "dana@example.com"
PROFILE = {"recipient_name": "Ruth", "timezone": "America/New_York", "weather_city": "Albany"}
REMINDER = {
    "kind": "medication",
    "title": "Blood pressure pill",
    "speak_text": "Time for your pill",
    "time_local": "09:00",
    "rrule": "FREQ=DAILY",
    "questions": None,
    "enabled": True,
}


@pytest.fixture
async def server(start_server):
    return await start_server(KINLIGHT_COMMAND)


async def request_json(server, method, path, body=None, token=None, **options):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    response = await server.client.request(method, path, json=body, headers=headers, **options)
    return response.raise_for_status().json() if response.content else None


async def test_script_signs_in_pairs_and_manages_a_tablet(server, inbox):
    await request_json(server, "POST", "/auth/code", {"email": EMAIL})
    [code] = re.findall(r"\d{6}", inbox.mails[0].body)
    session = await request_json(server, "POST", "/auth/verify", {"email": EMAIL, "code": code})
    token = session["token"]

    pairing = await request_json(server, "POST", "/pairings")
    claim = {"code": pairing["code"], **PROFILE}
    tablet_id = (await request_json(server, "POST", "/tablets/claim", claim, token))["id"]
    secret = {"pairing_secret": pairing["pairing_secret"]}
    device = await request_json(server, "POST", "/pairings/token", secret)
    url = f"/tablets/{device['tablet_id']}"

    for fields in ({}, {"start_date": "2027-01-01"}, {"id": str(uuid4())}):
        await request_json(server, "POST", f"{url}/reminders", REMINDER | fields, token)
    await request_json(server, "PATCH", f"{url}/settings", {"home_message": "Lunch"}, token)
    form = {"data": {"tablet_id": tablet_id}, "files": {"file": create_image()}}
    media = await request_json(server, "POST", "/media", token=token, **form)
    grant = await asyncio.create_subprocess_exec(
        *KINLIGHT_COMMAND, "grant-plus", tablet_id, "--days", "30"
    )
    await grant.wait()

    reminders, settings, tablet = [
        await request_json(server, "GET", url + path, token=device["token"])
        for path in ("/reminders", "/settings", "")
    ]
    headers = {"Authorization": f"Bearer {token}", "Range": "bytes=0-1"}
    download = await server.client.get(f"/media/{media['media_key']}", headers=headers)
    assert [reminder["title"] for reminder in reminders] == [REMINDER["title"]] * 3
    assert (settings["home_message"], tablet["tier"]) == ("Lunch", "plus")
    assert (download.status_code, download.content) == (206, b"\xff\xd8")
