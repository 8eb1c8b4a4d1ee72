from uuid import UUID


def get_account_room(account_id: UUID) -> str:
    return f"account:{account_id}"


def get_device_room(tablet_id: UUID) -> str:
    return f"device:{tablet_id}"


def get_token_room(token_hash: str) -> str:
    """The sockets opened with one session token or pairing secret."""
    return f"token:{token_hash}"
