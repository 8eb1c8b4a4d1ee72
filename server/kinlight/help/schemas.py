from kinlight.schemas import ApiModel, Instant


class HelpRequestUpdate(ApiModel):
    requested_at: Instant
    ended_at: Instant | None = None


class HelpRequestRead(ApiModel):
    acknowledged_by_name: str | None
