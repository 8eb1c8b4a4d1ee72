"""Who may use each route and socket event, stated independently of `kinlight.access.rules`."""

from tests.access.cases import (
    ANY_ACCOUNT,
    ANY_DEVICE,
    ANY_TOKEN,
    CAREGIVER_ACCOUNTS,
    CAREGIVERS,
    CAREGIVERS_AND_DEVICE,
    DEVICE,
    EVERYONE,
    MEMBERS,
    OWNER,
    PUBLIC,
    Case,
    allow_accounts,
    expect_outcomes,
    require_plus,
)
from tests.access.scenario import FAMILY_ANSWER, MEETING, NOW, REMINDER, TABLET_PROFILE, TODAY

CLAIM = {"code": "{pairing_code}", **TABLET_PROFILE}
BULK = {"email": "{email}", "role": "caller", "tablet_ids": ["{tablet_id}"]}
PREVIEW = {"timezone": "UTC", "start_date": TODAY, "time_local": "09:00", "rrule": "FREQ=DAILY"}
REPORT = {"reminder_id": "{reminder_id}", "local_date": TODAY, "state": "shown", "snooze_count": 0}
MEETING_PATH = {"id": "{meeting_id}"}

HTTP_CASES = [
    Case("check_health", PUBLIC),
    Case("request_sign_in_code", PUBLIC, {"email": "{email}"}),
    Case("verify_sign_in_code", PUBLIC, {"email": "{email}", "code": "{sign_in_code}"}),
    Case("create_pairing", PUBLIC),
    Case("create_device_token", PUBLIC, {"pairing_secret": "{pairing_secret}"}),
    # Accounts
    Case("revoke_session", ANY_ACCOUNT),
    Case("revoke_other_sessions", ANY_ACCOUNT),
    Case("get_account", ANY_ACCOUNT),
    Case("update_account", ANY_ACCOUNT, {"display_name": "Dee"}),
    Case("get_deletion_preview", ANY_ACCOUNT),
    Case("delete_account", ANY_ACCOUNT),
    Case("list_timezones", ANY_ACCOUNT),
    # Tablets
    Case("claim_tablet", ANY_ACCOUNT, CLAIM),
    Case("claim_tablet replacement", CAREGIVER_ACCOUNTS, CLAIM | {"tablet_id": "{tablet_id}"}),
    Case("get_device", ANY_DEVICE),
    Case("list_tablets", ANY_ACCOUNT),
    Case("get_tablet", EVERYONE),
    Case("get_tablet_overview", MEMBERS),
    Case("update_tablet", CAREGIVERS, {"timezone": "Europe/Paris"}),
    Case("unlink_device", CAREGIVERS),
    Case("transfer_tablet", OWNER, {"account_id": "{account_id}"}),
    Case("delete_tablet", OWNER),
    Case("get_tablet_settings", CAREGIVERS_AND_DEVICE),
    Case("update_tablet_settings", CAREGIVERS, {"home_message": "Hello"}),
    Case("get_weather", CAREGIVERS_AND_DEVICE),
    # Contacts
    Case("list_contacts", CAREGIVERS),
    Case("update_contact", CAREGIVERS, {"auto_answer": False}),
    Case("delete_contact", CAREGIVERS),
    Case("leave_tablet", MEMBERS | {"owner": "owner_required"}),
    Case("create_invitation", CAREGIVERS, {"email": "{email}", "role": "caller"}),
    Case("withdraw_invitation", CAREGIVERS),
    Case("list_received_invitations", ANY_ACCOUNT),
    # The scenario's invitation is addressed to the stranger.
    Case("accept_invitation", allow_accounts("stranger")),
    Case("decline_invitation", allow_accounts("stranger")),
    Case("invite_to_tablets", CAREGIVER_ACCOUNTS, BULK),
    Case("approve_on_tablets", CAREGIVER_ACCOUNTS, BULK),
    Case("remove_from_tablets", CAREGIVER_ACCOUNTS, BULK),
    # Reminders
    Case("preview_reminder", ANY_TOKEN, PREVIEW),
    Case("list_reminders", CAREGIVERS_AND_DEVICE),
    Case("create_reminder", CAREGIVERS_AND_DEVICE, REMINDER, plus_only_names=("device",)),
    Case(
        "create_reminder check-in",
        CAREGIVERS,
        REMINDER | {"kind": "checkin", "questions": ["mood"]},
        plus_only_names=("owner", "caregiver", "device"),
    ),
    Case("update_reminder", CAREGIVERS, {"title": "Tea"}),
    Case("delete_reminder", CAREGIVERS),
    Case("list_occurrences", CAREGIVERS, parameters={"local_date": TODAY}),
    Case("mark_occurrence_done", CAREGIVERS, parameters={"local_date": TODAY}),
    Case("get_reminder_status", CAREGIVERS_AND_DEVICE),
    Case("update_reminder_pause", CAREGIVERS, {"resume_date": None}),
    Case("get_reminder_schedule", CAREGIVERS_AND_DEVICE),
    Case("report_occurrences", DEVICE, {"reports": [REPORT | {"due_at": NOW, "deadline_at": NOW}]}),
    Case("export_tablet_history", CAREGIVERS),
    Case("export_account_history", ANY_ACCOUNT),
    # Check-ins, alerts and Help
    require_plus("list_check_ins", CAREGIVERS, None, {"start_date": TODAY, "end_date": TODAY}),
    require_plus(
        "submit_check_in", DEVICE, {"started_at": NOW, "answered_at": NOW}, {"date": TODAY}
    ),
    Case("list_alerts", ANY_ACCOUNT),
    Case("get_alert_summary", ANY_ACCOUNT),
    Case("acknowledge_alert", allow_accounts("owner", "caregiver")),
    Case("send_test_alert", CAREGIVERS, {"id": "{new_id}"}),
    Case("get_alert_preferences", ANY_ACCOUNT),
    Case("update_alert_preferences", ANY_ACCOUNT, {"muted_email_kinds": []}),
    Case("report_help_request", DEVICE, {"requested_at": NOW}, {"request_id": "{new_id}"}),
    # Media, photos and music
    Case("upload_media", EVERYONE, {"tablet_id": "{tablet_id}"}),
    Case("get_media_usage", EVERYONE),
    *(
        Case(f"{operation_id} {key}", outcomes, parameters={"key": f"{{{key}}}"})
        for operation_id in ("download_media", "download_thumbnail")
        for key, outcomes in (
            ("photo_key", CAREGIVERS_AND_DEVICE | {"caller": "not_found"}),
            ("message_key", EVERYONE),
        )
    ),
    Case("list_photos", CAREGIVERS_AND_DEVICE),
    Case("list_recent_photos", CAREGIVERS_AND_DEVICE),
    Case("create_photo", MEMBERS, {"media_key": "{image_key}"}),
    Case("update_photo", CAREGIVERS, {"caption": "Sam"}),
    Case("delete_photos", CAREGIVERS, {"photo_ids": ["{photo_id}"]}),
    Case("list_tracks", CAREGIVERS_AND_DEVICE),
    require_plus("create_track", CAREGIVERS, {"media_key": "{audio_key}", "title": "Waltz"}),
    Case("update_track", CAREGIVERS, {"title": "Tango"}),
    Case("delete_track", CAREGIVERS),
    # Messages. The scenario's message is the caller's.
    Case("list_messages", EVERYONE),
    Case("create_message", MEMBERS, {"id": "{new_id}", "kind": "text", "body": "Hello"}),
    require_plus(
        "create_message photo",
        EVERYONE,
        {"id": "{new_id}", "kind": "photo", "media_key": "{image_key}"},
    ),
    Case(
        "create_message reply",
        DEVICE,
        {"id": "{new_id}", "kind": "text", "quick_reply": "heart", "reply_to_id": "{message_id}"},
    ),
    Case("delete_message", MEMBERS),
    Case("list_inbox_messages", DEVICE),
    Case("mark_message_seen", DEVICE),
    # Calls, meetings and the companion
    Case("list_calls", CAREGIVERS),
    require_plus("get_meeting_schedule", CAREGIVERS_AND_DEVICE),
    require_plus("save_meeting", CAREGIVERS, MEETING, MEETING_PATH),
    require_plus("delete_meeting", CAREGIVERS, None, MEETING_PATH),
    require_plus("report_meeting", DEVICE, {"revision": 1, "outcome": "joined"}, MEETING_PATH),
    Case("list_family_answers", CAREGIVERS_AND_DEVICE),
    require_plus("save_family_answer", CAREGIVERS, FAMILY_ANSWER),
    Case("delete_family_answer", CAREGIVERS),
    require_plus("create_chat_reply", DEVICE, {"turns": [{"role": "user", "content": "Hello"}]}),
]

# Each event but the first two refers to a call that the caller has placed to the tablet.
CALL_PARTIES = expect_outcomes(["caller", "device"], "not_found")
CALLEE = CALL_PARTIES | {"caller": "forbidden"}
CALL = {"call_id": "{new_id}"}
RING = CALL | {"tablet_id": "{tablet_id}", "account_id": "{account_id}"}

SOCKET_CASES = [
    Case("heartbeat", ANY_DEVICE, {"battery_level": 50}),
    # A device can ring only a member of its own tablet.
    require_plus("call:ring", EVERYONE | {"other_device": "forbidden"}, RING),
    Case("call:ringing", CALLEE, CALL),
    Case("call:answer", CALLEE, CALL),
    Case(
        "call:signal", CALL_PARTIES, CALL | {"signal": {"type": "offer", "revision": 1, "sdp": ""}}
    ),
    Case("call:sync", CALL_PARTIES, CALL | {"is_connected": True}),
    Case("call:end", CALL_PARTIES, CALL | {"reason": "hung_up"}),
]
