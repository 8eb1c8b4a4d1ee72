from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from kinlight.schemas import ApiModel
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(transaction: RequestTransaction) -> HealthRead:
    await transaction.session.execute(select(1))
    return HealthRead()
