import asyncio

import httpx
import pytest
from starlette.requests import Request
from starlette.responses import Response

from kinlight import admission
from kinlight.access.credentials import TokenKind, generate_token

PATH = "/tablets/1/reminder-reports"


class BlockingApp:
    """Echoes the body. A request whose body is `block` waits for `is_released`."""

    def __init__(self):
        self.is_blocked = asyncio.Event()
        self.is_released = asyncio.Event()

    async def __call__(self, scope, receive, send):
        body = await Request(scope, receive).body()
        if body == b"block":
            self.is_blocked.set()
            await self.is_released.wait()
        await Response(body)(scope, receive, send)


@pytest.fixture
def blocking_app():
    return BlockingApp()


@pytest.fixture
async def post_body(blocking_app, monkeypatch):
    monkeypatch.setitem(admission.MAX_RUNNING_COUNTS, ("POST", "reminder-reports"), 1)
    transport = httpx.ASGITransport(admission.AdmissionMiddleware(blocking_app, 1000))
    async with httpx.AsyncClient(transport=transport, base_url="http://server") as client:

        async def post_body(content, path=PATH, kind=TokenKind.DEVICE):
            headers = {"Authorization": f"Bearer {generate_token(kind)}"}
            return await client.post(path, content=content, headers=headers)

        yield post_body


@pytest.fixture
async def occupied_slot(blocking_app, post_body):
    request = asyncio.create_task(post_body(b"block"))
    await blocking_app.is_blocked.wait()
    yield
    blocking_app.is_released.set()
    await request


@pytest.fixture
def zero_wait(monkeypatch):
    monkeypatch.setattr(admission, "MAX_WAIT_S", 0)


async def test_request_that_waits_too_long_is_refused(post_body, occupied_slot, zero_wait):
    assert (await post_body(b"report")).status_code == 429


async def test_waiting_request_runs_when_a_slot_is_free(post_body, occupied_slot, blocking_app):
    request = asyncio.create_task(post_body(b"report"))

    blocking_app.is_released.set()

    assert (await request).content == b"report"


@pytest.mark.parametrize("options", [{"path": "/tablets/1/help"}, {"kind": TokenKind.SESSION}])
async def test_help_and_phones_do_not_wait(post_body, occupied_slot, zero_wait, options):
    assert (await post_body(b"", **options)).status_code == 200


async def test_slow_upload_holds_no_slot(post_body, zero_wait):
    is_started, is_finished = asyncio.Event(), asyncio.Event()

    async def stream_body():
        yield b"slow "
        is_started.set()
        await is_finished.wait()
        yield b"report"

    slow_request = asyncio.create_task(post_body(stream_body()))
    await is_started.wait()

    response = await post_body(b"report")

    is_finished.set()
    assert (response.content, (await slow_request).content) == (b"report", b"slow report")


@pytest.mark.parametrize(("method", "name"), admission.MAX_RUNNING_COUNTS)
def test_each_limit_names_one_route(api, method, name):
    paths = api.openapi()["paths"]

    assert sum(path.endswith(f"/{name}") and method.lower() in paths[path] for path in paths) == 1
