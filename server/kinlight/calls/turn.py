"""Time-limited credentials for coturn's `use-auth-secret` mode (the TURN REST API scheme)."""

import hmac
from base64 import b64encode
from datetime import datetime, timedelta
from uuid import UUID

from kinlight.calls.schemas import IceServer
from kinlight.config import Config

# coturn keeps an allocation past the expiry but refuses a new one, which each ICE restart needs.
# Families leave a call open all day for company.
CREDENTIAL_LIFETIME = timedelta(hours=24)


def create_ice_servers(config: Config, call_id: UUID, now: datetime) -> list[IceServer]:
    if config.turn_secret is None:
        return []
    username = f"{int((now + CREDENTIAL_LIFETIME).timestamp())}:{call_id}"
    digest = hmac.digest(config.turn_secret.get_secret_value().encode(), username.encode(), "sha1")
    return [
        IceServer(urls=config.turn_urls, username=username, credential=b64encode(digest).decode())
    ]
