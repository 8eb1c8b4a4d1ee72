from collections.abc import Mapping
from typing import Protocol
from uuid import UUID


class PushSender(Protocol):
    async def send(self, tablet_id: UUID, kind: str, payload: Mapping[str, str]) -> None:
        """Notify the caregivers of `tablet_id`."""
