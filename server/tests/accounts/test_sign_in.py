import re

import pytest

from kinlight.auth.jobs import delete_expired_sign_in_codes
from kinlight.auth.models import AccountSession, SignInCode

EMAIL = "dana@example.com"


@pytest.fixture
def request_code(client, mailer):
    async def request_code(email=EMAIL):
        await client.post("/auth/code", json={"email": email})
        return re.search(r"\d{6}", mailer.sent[-1].body)[0]

    return request_code


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_mailed_code_signs_in_to_a_new_account(client, request_code, verify_code):
    token = (await verify_code(await request_code())).json()["token"]

    response = await client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert (response.json()["email"], response.json()["display_name"]) == (EMAIL, "")


async def test_address_matches_without_case_or_spaces(builder, request_code, verify_code):
    account = await builder.create_account(email=EMAIL)

    response = await verify_code(await request_code(" Dana@Example.COM "), "DANA@example.com")

    assert response.json()["account"]["id"] == str(account.id)


@pytest.mark.parametrize(
    "text",
    [f"\u202a{EMAIL}\u202c", f"{EMAIL} \u200b", "dana\N{FULLWIDTH COMMERCIAL AT}example.com"],
)
async def test_address_matches_without_invisible_or_full_width_characters(
    request_code, mailer, text
):
    await request_code(text)

    assert mailer.sent[-1].to == EMAIL


async def test_code_may_be_typed_in_full_width_digits(request_code, verify_code):
    code = await request_code()
    full_width_code = "".join(chr(ord("\N{FULLWIDTH DIGIT ZERO}") + int(digit)) for digit in code)

    assert (await verify_code(full_width_code)).status_code == 200


async def test_code_may_be_typed_in_groups(request_code, verify_code):
    code = await request_code()

    assert (await verify_code(f"{code[:3]} {code[3:]}")).status_code == 200


async def test_code_is_single_use(request_code, verify_code):
    code = await request_code()
    await verify_code(code)

    assert (await verify_code(code)).json()["code"] == "invalid_sign_in_code"


async def test_code_expires_after_ten_minutes(clock, request_code, verify_code):
    code = await request_code()
    clock.advance(minutes=10)

    assert (await verify_code(code)).status_code == 422


async def test_code_is_bound_to_its_address(request_code, verify_code):
    code = await request_code()

    assert (await verify_code(code, "other@example.com")).status_code == 422


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = await request_code()
    for _ in range(failure_count):
        await verify_code(get_wrong_code(code))

    assert (await verify_code(code)).status_code == expected_status


async def test_new_code_works_after_the_attempts_are_used_up(request_code, verify_code):
    code = await request_code()
    for _ in range(5):
        await verify_code(get_wrong_code(code))

    assert (await verify_code(await request_code())).status_code == 200


async def test_codes_and_tokens_are_stored_hashed(builder, request_code, verify_code):
    code = await request_code()
    [code_row] = await builder.list_rows(SignInCode)
    token = (await verify_code(code)).json()["token"]
    [session_row] = await builder.list_rows(AccountSession)

    assert code_row.code_hash != code
    assert token.partition("_")[2] not in session_row.token_hash


async def test_replies_do_not_reveal_whether_an_account_exists(client, builder, verify_code):
    await builder.create_account(email=EMAIL)
    replies = []
    for email in (EMAIL, "nobody@example.com"):
        sent = await client.post("/auth/code", json={"email": email})
        verified = await verify_code("wrong", email)
        replies.append((sent.status_code, sent.content, verified.status_code, verified.content))

    assert replies[0] == replies[1]


async def test_sixth_code_for_an_address_is_refused_until_the_window_ends(client, clock):
    responses = [await client.post("/auth/code", json={"email": EMAIL}) for _ in range(6)]
    clock.advance(minutes=15)
    responses.append(await client.post("/auth/code", json={"email": EMAIL}))

    assert [response.status_code for response in responses] == [204] * 5 + [429, 204]
    assert responses[5].headers["Retry-After"] == "900"


async def test_codes_are_limited_per_client(client):
    for index in range(60):
        await client.post("/auth/code", json={"email": f"person{index}@example.com"})

    assert (await client.post("/auth/code", json={"email": EMAIL})).status_code == 429


async def test_smtp_outage_is_reported(client, mailer):
    mailer.is_available = False

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


@pytest.mark.parametrize(
    "email", ["", "dana", "a@b", "=?utf-8?q?b?=@example.com", "a@example.com\r\nBcc: b@example.com"]
)
async def test_malformed_address_names_its_field(client, email):
    response = await client.post("/auth/code", json={"email": email})

    assert response.json()["fields"] == {"email": "Enter an e-mail address like name@example.com."}


async def test_expired_codes_are_deleted(builder, clock, request_code, run_job):
    await request_code("old@example.com")
    clock.advance(minutes=10)
    await request_code()

    await run_job(delete_expired_sign_in_codes)

    assert [row.email for row in await builder.list_rows(SignInCode)] == [EMAIL]
