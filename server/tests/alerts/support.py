from kinlight.alerts.models import AlertKind
from kinlight.alerts.notifications import send_alert_notifications
from kinlight.alerts.service import AlertDraft, raise_alerts, resolve_alert
from kinlight.jobs import run_job
from kinlight.mail.jobs import deliver_outbox_mails
from kinlight.transaction import open_transaction

DEFAULT_DRAFT = {
    "kind": AlertKind.REMINDER_MISSED,
    "key": "dose",
    "title": "Heart pill missed",
    "body": "Nobody answered Heart pill.",
}


async def store_alerts(runtime, *tablets, **fields):
    drafts = [AlertDraft(tablet.id, **DEFAULT_DRAFT | fields) for tablet in tablets]
    async with open_transaction(runtime) as transaction:
        await raise_alerts(transaction, drafts)


async def store_resolution(runtime, tablet, resolution="Heart pill was done late."):
    async with open_transaction(runtime) as transaction:
        kind, key = DEFAULT_DRAFT["kind"], DEFAULT_DRAFT["key"]
        await resolve_alert(transaction, tablet.id, kind, key, resolution)


async def deliver_notifications(runtime):
    await run_job(runtime, send_alert_notifications)
    await run_job(runtime, deliver_outbox_mails)


async def fetch_alerts(client, account, **params):
    response = await client.get("/alerts", headers=account.headers, params=params)
    return response.raise_for_status().json()["items"]


async def acknowledge_newest_alert(client, account):
    alert_id = (await fetch_alerts(client, account))[0]["id"]
    response = await client.post(f"/alerts/{alert_id}/acknowledgement", headers=account.headers)
    return response.raise_for_status().json()


def list_subjects(mailer, account):
    return [mail.subject for mail in mailer.sent if mail.to == account.row.email]
