import pytest
from pydantic import ValidationError

from kinlight.config import Config, DatabaseConfig
from kinlight.database import create_engine


@pytest.fixture(autouse=True)
def environment(set_environment):
    set_environment()


@pytest.mark.parametrize(
    "secret_key", ["", "short", "x" * 64, "change-me-to-a-long-random-value-0123456789"]
)
def test_missing_or_placeholder_secret_is_refused(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        Config()


def test_no_outside_address_has_a_default():
    config = Config()

    required_names = {"database_url", "smtp_url"}
    address_names = {name for name in Config.model_fields if "url" in name} - required_names
    assert [name for name in address_names if getattr(config, name)] == []


def test_turn_urls_are_comma_separated(monkeypatch):
    monkeypatch.setenv("TURN_URLS", "turn:a.example:3478, turns:b.example:5349")
    monkeypatch.setenv("TURN_SECRET", "shared")

    assert Config().turn_urls == ["turn:a.example:3478", "turns:b.example:5349"]


def test_half_of_a_pair_is_refused(monkeypatch):
    monkeypatch.setenv("TURN_SECRET", "shared")

    with pytest.raises(ValidationError, match="TURN_URLS and TURN_SECRET"):
        Config()


@pytest.mark.parametrize("smtp_url", ["mail.example:25", "smtp://", "smtp://mail.example:port"])
def test_malformed_smtp_url_is_refused(monkeypatch, smtp_url):
    monkeypatch.setenv("SMTP_URL", smtp_url)

    with pytest.raises(ValidationError, match="smtp_url"):
        Config()


async def test_database_url_accepts_libpq_sslmode(database_url):
    engine = create_engine(DatabaseConfig(database_url=f"{database_url}?sslmode=prefer"))

    async with engine.connect() as connection:
        assert not connection.closed
    await engine.dispose()
