from typing import Annotated

from fastapi import APIRouter

from kinlight.access.dependencies import require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.transaction import RequestTransaction
from kinlight.weather import service
from kinlight.weather.schemas import WeatherReportRead

router = APIRouter(tags=["weather"])


@router.get("/tablets/{tablet_id}/weather")
async def get_weather(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.VIEW_WEATHER)],
) -> WeatherReportRead:
    return await service.get_weather_report(transaction, access.tablet)
