"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "heartbeat_monitor",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("running_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_heartbeat_monitor")),
    )
    op.create_table(
        "pairings",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_pairings")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_pairings_secret_hash")),
    )
    op.create_table(
        "pending_deletions",
        sa.Column("path", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_pending_deletions")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "account_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_account_sessions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_account_sessions")),
    )
    op.create_index(
        op.f("ix_account_sessions_account_id"), "account_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "muted_alert_kinds",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "help",
                "reminder_missed",
                "check_in_concern",
                "tablet_offline",
                "battery_low",
                "meeting_failed",
                "call_request",
                "plus_ending",
                "test",
                name="alertkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_muted_alert_kinds_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "kind", name=op.f("pk_muted_alert_kinds")),
    )
    op.create_table(
        "tablets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("weather_city", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "plus", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("plus_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pairing_code", sa.Text(), nullable=True),
        sa.Column("pairing_secret", sa.Text(), nullable=True),
        sa.Column("device_token", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("battery_level", sa.Integer(), nullable=True),
        sa.Column("is_charging", sa.Boolean(), nullable=True),
        sa.Column(
            "camera_permission",
            sa.Enum(
                "granted",
                "denied",
                "undetermined",
                name="permissionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "microphone_permission",
            sa.Enum(
                "granted",
                "denied",
                "undetermined",
                name="permissionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "notifications_permission",
            sa.Enum(
                "granted",
                "denied",
                "undetermined",
                name="permissionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "voice_mode",
            sa.Enum(
                "wake_phrase",
                "tap_to_talk",
                "permission_denied",
                "language_missing",
                "unsupported",
                name="voicemode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["accounts.id"], name=op.f("fk_tablets_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tablets")),
        sa.UniqueConstraint("device_token", name=op.f("uq_tablets_device_token")),
        sa.UniqueConstraint("pairing_code", name=op.f("uq_tablets_pairing_code")),
        sa.UniqueConstraint("pairing_secret", name=op.f("uq_tablets_pairing_secret")),
    )
    op.create_index(op.f("ix_tablets_owner_id"), "tablets", ["owner_id"], unique=False)
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "help",
                "reminder_missed",
                "check_in_concern",
                "tablet_offline",
                "battery_low",
                "meeting_failed",
                "call_request",
                "plus_ending",
                "test",
                name="alertkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=True),
        sa.Column("target_account_id", sa.Uuid(), nullable=True),
        sa.Column("raised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_by_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.Column("notify_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notification_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["acknowledged_by_id"],
            ["accounts.id"],
            name=op.f("fk_alerts_acknowledged_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["tablet_id"], ["tablets.id"], name=op.f("fk_alerts_tablet_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["target_account_id"],
            ["accounts.id"],
            name=op.f("fk_alerts_target_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint("tablet_id", "kind", "key", name=op.f("uq_alerts_tablet_id_kind_key")),
    )
    op.create_index(
        op.f("ix_alerts_acknowledged_by_id"), "alerts", ["acknowledged_by_id"], unique=False
    )
    op.create_index(
        op.f("ix_alerts_notify_at"),
        "alerts",
        ["notify_at"],
        unique=False,
        postgresql_where=sa.text("notify_at IS NOT NULL"),
    )
    op.create_index(
        "ix_alerts_open",
        "alerts",
        ["tablet_id"],
        unique=False,
        postgresql_where=sa.text("acknowledged_at IS NULL AND resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_alerts_raised_at"), "alerts", ["raised_at"], unique=False)
    op.create_index(
        op.f("ix_alerts_tablet_id_raised_at"), "alerts", ["tablet_id", "raised_at"], unique=False
    )
    op.create_index(
        op.f("ix_alerts_target_account_id"), "alerts", ["target_account_id"], unique=False
    )
    op.create_index(
        "ix_alerts_unresolved",
        "alerts",
        ["kind"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("caller_id", sa.Uuid(), nullable=True),
        sa.Column(
            "direction",
            sa.Enum("to_tablet", "from_tablet", name="calldirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "ringing",
                "connected",
                "ended",
                "missed",
                "failed",
                name="callstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "end_reason",
            sa.Enum(
                "hung_up",
                "declined",
                "no_answer",
                "unreachable",
                "busy",
                "connection_failed",
                "permission_denied",
                "access_revoked",
                name="callendreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("tablet_reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["caller_id"], ["accounts.id"], name=op.f("fk_calls_caller_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["tablet_id"], ["tablets.id"], name=op.f("fk_calls_tablet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    op.create_index(op.f("ix_calls_caller_id"), "calls", ["caller_id"], unique=False)
    op.create_index(
        op.f("ix_calls_tablet_id_started_at_id"),
        "calls",
        ["tablet_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_calls_live_tablet_id",
        "calls",
        ["tablet_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("meds_taken", sa.Boolean(), nullable=True),
        sa.Column("meals", sa.Integer(), nullable=True),
        sa.Column("mood", sa.Integer(), nullable=True),
        sa.Column("pain", sa.Integer(), nullable=True),
        sa.Column("activity", sa.Text(), nullable=True),
        sa.Column("unsure_questions", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tablet_id"], ["tablets.id"], name=op.f("fk_check_ins_tablet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_ins")),
        sa.UniqueConstraint("tablet_id", "date", name=op.f("uq_check_ins_tablet_id_date")),
    )
    op.create_table(
        "family_answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("answer", sa.Text(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tablet_id"],
            ["tablets.id"],
            name=op.f("fk_family_answers_tablet_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_family_answers")),
    )
    op.create_index(
        op.f("ix_family_answers_tablet_id"), "family_answers", ["tablet_id"], unique=False
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner", "caregiver", "caller", name="memberrole", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inviter_id"],
            ["accounts.id"],
            name=op.f("fk_invitations_inviter_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["tablet_id"], ["tablets.id"], name=op.f("fk_invitations_tablet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("tablet_id", "email", name=op.f("uq_invitations_tablet_id_email")),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.create_index(op.f("ix_invitations_inviter_id"), "invitations", ["inviter_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("image", "video", "audio", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_s", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tablet_id"], ["tablets.id"], name=op.f("fk_media_tablet_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["accounts.id"], name=op.f("fk_media_uploaded_by"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_tablet_id"), "media", ["tablet_id"], unique=False)
    op.create_index(op.f("ix_media_uploaded_by"), "media", ["uploaded_by"], unique=False)
    op.create_table(
        "meetings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("meeting_id", sa.Text(), nullable=False),
        sa.Column("passcode", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "scheduled",
                "joined",
                "failed",
                "skipped",
                name="meetingstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("join_deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tablet_id"], ["tablets.id"], name=op.f("fk_meetings_tablet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meetings")),
    )
    op.create_index(
        op.f("ix_meetings_join_deadline_at"),
        "meetings",
        ["join_deadline_at"],
        unique=False,
        postgresql_where=sa.text("state = 'scheduled'"),
    )
    op.create_index(
        op.f("ix_meetings_tablet_id_starts_at"),
        "meetings",
        ["tablet_id", "starts_at"],
        unique=False,
    )
    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=True),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tablet_id"],
            ["tablets.id"],
            name=op.f("fk_outbox_mails_tablet_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
    )
    op.create_index(
        op.f("ix_outbox_mails_next_attempt_at"), "outbox_mails", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_outbox_mails_tablet_id"), "outbox_mails", ["tablet_id"], unique=False)
    op.create_table(
        "reminder_schedules",
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("acknowledged_revision", sa.Integer(), nullable=False),
        sa.Column("resume_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["tablet_id"],
            ["tablets.id"],
            name=op.f("fk_reminder_schedules_tablet_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("tablet_id", name=op.f("pk_reminder_schedules")),
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "medication",
                "appointment",
                "routine",
                "checkin",
                name="reminderkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("speak_text", sa.Text(), nullable=False),
        sa.Column("questions", sa.ARRAY(sa.Text()), nullable=True),
        sa.Column("time_local", sa.Time(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("rrule", sa.Text(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("caregiver", "voice", name="remindersource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_local_date", sa.Date(), nullable=True),
        sa.Column("next_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["accounts.id"],
            name=op.f("fk_reminders_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["tablet_id"], ["tablets.id"], name=op.f("fk_reminders_tablet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index(op.f("ix_reminders_created_by"), "reminders", ["created_by"], unique=False)
    op.create_index(op.f("ix_reminders_next_due_at"), "reminders", ["next_due_at"], unique=False)
    op.create_index(op.f("ix_reminders_tablet_id"), "reminders", ["tablet_id"], unique=False)
    op.create_table(
        "tablet_members",
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner", "caregiver", "caller", name="memberrole", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("auto_answer", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_tablet_members_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["tablet_id"],
            ["tablets.id"],
            name=op.f("fk_tablet_members_tablet_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("tablet_id", "account_id", name=op.f("pk_tablet_members")),
    )
    op.create_index(
        op.f("ix_tablet_members_account_id"), "tablet_members", ["account_id"], unique=False
    )
    op.create_table(
        "tablet_settings",
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("home_message", sa.Text(), nullable=False),
        sa.Column("home_message_author_id", sa.Uuid(), nullable=True),
        sa.Column("home_message_ends_on", sa.Date(), nullable=True),
        sa.Column("slide_interval_s", sa.Integer(), nullable=False),
        sa.Column("shuffle", sa.Boolean(), nullable=False),
        sa.Column("show_clock", sa.Boolean(), nullable=False),
        sa.Column("idle_delay_s", sa.Integer(), nullable=False),
        sa.Column("night_start", sa.Time(), nullable=False),
        sa.Column("night_end", sa.Time(), nullable=False),
        sa.Column("volume", sa.Integer(), nullable=False),
        sa.Column("wake_enabled", sa.Boolean(), nullable=False),
        sa.Column("companion_enabled", sa.Boolean(), nullable=False),
        sa.Column("emergency_number", sa.Text(), nullable=False),
        sa.Column(
            "temperature_unit",
            sa.Enum("fahrenheit", "celsius", name="temperatureunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["home_message_author_id"],
            ["accounts.id"],
            name=op.f("fk_tablet_settings_home_message_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["tablet_id"],
            ["tablets.id"],
            name=op.f("fk_tablet_settings_tablet_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("tablet_id", name=op.f("pk_tablet_settings")),
    )
    op.create_index(
        op.f("ix_tablet_settings_home_message_author_id"),
        "tablet_settings",
        ["home_message_author_id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("addressee_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("text", "photo", "video", name="messagekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column(
            "quick_reply",
            sa.Enum(
                "heart", "thank_you", "call_me", name="quickreply", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("media_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["addressee_id"],
            ["accounts.id"],
            name=op.f("fk_messages_addressee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["media_key"], ["media.key"], name=op.f("fk_messages_media_key"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["accounts.id"], name=op.f("fk_messages_sender_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["tablet_id"], ["tablets.id"], name=op.f("fk_messages_tablet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(op.f("ix_messages_addressee_id"), "messages", ["addressee_id"], unique=False)
    op.create_index(op.f("ix_messages_media_key"), "messages", ["media_key"], unique=False)
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_index(
        "ix_messages_thread", "messages", ["tablet_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_messages_unseen",
        "messages",
        ["tablet_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("seen_at IS NULL AND sender_id IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_videos",
        "messages",
        ["tablet_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("kind = 'video'"),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("added_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["added_by"], ["accounts.id"], name=op.f("fk_photos_added_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_key"], ["media.key"], name=op.f("fk_photos_media_key"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["tablet_id"], ["tablets.id"], name=op.f("fk_photos_tablet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_added_by"), "photos", ["added_by"], unique=False)
    op.create_index(op.f("ix_photos_media_key"), "photos", ["media_key"], unique=False)
    op.create_index(
        op.f("ix_photos_tablet_id_created_at_id"),
        "photos",
        ["tablet_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_photos_tablet_id_position"), "photos", ["tablet_id", "position"], unique=False
    )
    op.create_table(
        "reminder_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reminder_id", sa.Uuid(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "medication",
                "appointment",
                "routine",
                "checkin",
                name="reminderkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("speak_text", sa.Text(), nullable=False),
        sa.Column("questions", sa.ARRAY(sa.Text()), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "shown",
                "snoozed",
                "done",
                "missed",
                "paused",
                "canceled",
                name="eventstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("snooze_count", sa.Integer(), nullable=False),
        sa.Column("acted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "missed_reason",
            sa.Enum(
                "no_answer", "not_confirmed", name="missedreason", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("is_done_by_caregiver", sa.Boolean(), nullable=False),
        sa.Column("done_by", sa.Uuid(), nullable=True),
        sa.Column("is_alerted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["done_by"],
            ["accounts.id"],
            name=op.f("fk_reminder_events_done_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["reminder_id"],
            ["reminders.id"],
            name=op.f("fk_reminder_events_reminder_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["tablet_id"],
            ["tablets.id"],
            name=op.f("fk_reminder_events_tablet_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminder_events")),
        sa.UniqueConstraint(
            "reminder_id", "local_date", name=op.f("uq_reminder_events_reminder_id_local_date")
        ),
    )
    op.create_index(
        op.f("ix_reminder_events_deadline_at"),
        "reminder_events",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("state IN ('pending', 'shown', 'snoozed')"),
    )
    op.create_index(
        op.f("ix_reminder_events_done_by"), "reminder_events", ["done_by"], unique=False
    )
    op.create_index(
        op.f("ix_reminder_events_tablet_id_local_date"),
        "reminder_events",
        ["tablet_id", "local_date"],
        unique=False,
    )
    op.create_table(
        "tracks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tablet_id", sa.Uuid(), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("duration_s", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_key"], ["media.key"], name=op.f("fk_tracks_media_key"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["tablet_id"], ["tablets.id"], name=op.f("fk_tracks_tablet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracks")),
    )
    op.create_index(op.f("ix_tracks_media_key"), "tracks", ["media_key"], unique=False)
    op.create_index(op.f("ix_tracks_tablet_id"), "tracks", ["tablet_id"], unique=False)


def downgrade() -> None:
    op.drop_table("tracks")
    op.drop_table("reminder_events")
    op.drop_table("photos")
    op.drop_table("messages")
    op.drop_table("tablet_settings")
    op.drop_table("tablet_members")
    op.drop_table("reminders")
    op.drop_table("reminder_schedules")
    op.drop_table("outbox_mails")
    op.drop_table("meetings")
    op.drop_table("media")
    op.drop_table("invitations")
    op.drop_table("family_answers")
    op.drop_table("check_ins")
    op.drop_table("calls")
    op.drop_table("alerts")
    op.drop_table("tablets")
    op.drop_table("muted_alert_kinds")
    op.drop_table("account_sessions")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_table("pending_deletions")
    op.drop_table("pairings")
    op.drop_table("heartbeat_monitor")
    op.drop_table("accounts")
