from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from kinlight.access.dependencies import CurrentAccount, require_access
from kinlight.access.rules import Action
from kinlight.access.service import TabletAccess
from kinlight.alerts import inbox
from kinlight.alerts.schemas import (
    AlertPage,
    AlertPreferences,
    AlertRead,
    AlertSummaryRead,
    TestAlertCreate,
)
from kinlight.pagination import PageQuery
from kinlight.transaction import RequestTransaction

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
async def list_alerts(
    transaction: RequestTransaction,
    account: CurrentAccount,
    page: PageQuery,
    is_open: bool | None = None,
    tablet_id: UUID | None = None,
) -> AlertPage:
    """An alert is open until it is acknowledged or resolved."""
    return await inbox.list_alerts(transaction, account, is_open, tablet_id, page)


@router.get("/alerts/summary")
async def get_alert_summary(
    transaction: RequestTransaction, account: CurrentAccount
) -> AlertSummaryRead:
    return await inbox.summarize_alerts(transaction, account)


@router.post("/alerts/{alert_id}/acknowledgement")
async def acknowledge_alert(
    transaction: RequestTransaction, account: CurrentAccount, alert_id: UUID
) -> AlertRead:
    return AlertRead.model_validate(await inbox.acknowledge_alert(transaction, account, alert_id))


@router.post("/tablets/{tablet_id}/test-alerts", status_code=204)
async def send_test_alert(
    transaction: RequestTransaction,
    access: Annotated[TabletAccess, require_access(Action.MANAGE_ALERTS)],
    body: TestAlertCreate,
) -> None:
    """Raise an alert for the calling account alone, through every channel of a real one."""
    await inbox.raise_test_alert(transaction, access.tablet, access.require_account(), body.id)


@router.get("/alert-preferences")
async def get_alert_preferences(
    transaction: RequestTransaction, account: CurrentAccount
) -> AlertPreferences:
    return AlertPreferences(muted_email_kinds=await inbox.list_muted_kinds(transaction, account))


@router.put("/alert-preferences")
async def update_alert_preferences(
    transaction: RequestTransaction, account: CurrentAccount, body: AlertPreferences
) -> AlertPreferences:
    await inbox.replace_muted_kinds(transaction, account, body.muted_email_kinds)
    return body
