from fastapi import APIRouter

from kinlight.access.dependencies import CurrentAccount
from kinlight.schemas import list_timezone_names

router = APIRouter(tags=["timezones"])

AREAS = (
    "Africa/",
    "America/",
    "Antarctica/",
    "Arctic/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)


@router.get("/timezones")
async def list_timezones(account: CurrentAccount) -> list[str]:
    """The IANA `Area/City` names, for clients whose runtime cannot list them."""
    return sorted(name for name in list_timezone_names() if name.startswith(AREAS))
