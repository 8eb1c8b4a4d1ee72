import logging
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RecordedPush:
    tablet_id: UUID
    kind: str
    payload: dict[str, str]


class FakePushSender:
    def __init__(self) -> None:
        self.pushes: list[RecordedPush] = []

    async def send(self, tablet_id: UUID, kind: str, payload: Mapping[str, str]) -> None:
        logger.info("Push of kind %s for tablet %s", kind, tablet_id)
        self.pushes.append(RecordedPush(tablet_id, kind, dict(payload)))
