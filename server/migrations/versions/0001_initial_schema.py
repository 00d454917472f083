"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE SCHEMA route_data")
    op.create_table(
        "catalog_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("partner_name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("coupon", "product", name="itemkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("cost_points", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_catalog_items_stock_not_negative")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_items")),
    )
    op.create_table(
        "console_form_submissions",
        sa.Column("digest", sa.LargeBinary(), nullable=False),
        sa.Column("redirect_path", sa.Text(), nullable=False),
        sa.Column("notice", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_console_form_submissions")),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reward_points", sa.Integer(), nullable=False),
        sa.Column("rule", sa.Text(), nullable=False),
        sa.Column("announced_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_events_start_before_end")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_end_at"), "events", ["end_at"], unique=False)
    op.create_table(
        "operator_sign_in_counters",
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("username", name=op.f("pk_operator_sign_in_counters")),
    )
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("username", name=op.f("uq_operators_username")),
    )
    op.create_table(
        "phone_verifications",
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("code_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("wrong_code_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_phone_verifications")),
    )
    op.create_table(
        "quizzes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("theme", sa.Text(), nullable=False),
        sa.Column("prize_pool", sa.Integer(), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("winner_count", sa.Integer(), nullable=False),
        sa.Column("prize_share", sa.Integer(), nullable=False),
        sa.Column("unclaimed_pool", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quizzes")),
        sa.UniqueConstraint("date", name=op.f("uq_quizzes_date")),
    )
    op.create_index(
        "ix_quizzes_unsettled_date",
        "quizzes",
        ["date"],
        unique=False,
        postgresql_where=sa.text("settled_at IS NULL"),
    )
    op.create_table(
        "sms_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("address_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sms_requests")),
    )
    op.create_index(
        op.f("ix_sms_requests_address_hash_created_at"),
        "sms_requests",
        ["address_hash", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sms_requests_phone_hash_created_at"),
        "sms_requests",
        ["phone_hash", "created_at"],
        unique=False,
    )
    op.create_table(
        "traffic_aggregation",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_traffic_aggregation_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_traffic_aggregation")),
    )
    op.create_table(
        "traffic_speeds",
        sa.Column("lat_index", sa.Integer(), nullable=False),
        sa.Column("lon_index", sa.Integer(), nullable=False),
        sa.Column("hour_of_week", sa.Integer(), nullable=False),
        sa.Column("mean_speed_kmh", sa.Double(), nullable=False),
        sa.Column("user_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "lat_index", "lon_index", "hour_of_week", name=op.f("pk_traffic_speeds")
        ),
    )
    op.create_table(
        "transit_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "level",
            sa.Enum("surface", "underground", name="transitlevel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("segments_wkb", sa.LargeBinary(), nullable=False),
        sa.Column("stops_wkb", sa.LargeBinary(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transit_imports")),
        sa.UniqueConstraint("file_name", "level", name=op.f("uq_transit_imports_file_name_level")),
    )
    op.create_table(
        "used_phones",
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_used_phones")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("invited_by", sa.Uuid(), nullable=True),
        sa.Column("points_balance", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "points_balance >= 0", name=op.f("ck_users_points_balance_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["invited_by"], ["users.id"], name=op.f("fk_users_invited_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_users_invite_code")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(op.f("ix_users_invited_by"), "users", ["invited_by"], unique=False)
    op.create_table(
        "deleted_trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("base_points", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deleted_trips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_trips")),
    )
    op.create_index(
        op.f("ix_deleted_trips_user_id_end_at"),
        "deleted_trips",
        ["user_id", "end_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deleted_trips_user_id_start_at"),
        "deleted_trips",
        ["user_id", "start_at"],
        unique=False,
    )
    op.create_table(
        "event_claims",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("reward_points", sa.Integer(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_event_claims_event_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_event_claims_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "event_id", name=op.f("pk_event_claims")),
    )
    op.create_index(op.f("ix_event_claims_event_id"), "event_claims", ["event_id"], unique=False)
    op.create_table(
        "event_news_consents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_event_news_consents_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_event_news_consents")),
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("friend_id", sa.Uuid(), nullable=True),
        sa.Column("bonus_points", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["friend_id"], ["users.id"], name=op.f("fk_invitations_friend_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["inviter_id"], ["users.id"], name=op.f("fk_invitations_inviter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("friend_id", name=op.f("uq_invitations_friend_id")),
    )
    op.create_index(
        op.f("ix_invitations_inviter_id_created_at_id"),
        "invitations",
        ["inviter_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "announcement",
                "community",
                "coupon",
                "event",
                "invite",
                "quiz",
                "support",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("title_ko", sa.Text(), nullable=False),
        sa.Column("body_en", sa.Text(), nullable=False),
        sa.Column("body_ko", sa.Text(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "inbox",
                "invite",
                "pointHistory",
                "quiz",
                "coupon",
                "event",
                "post",
                "supportTicket",
                name="targettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_notifications_user_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        "ix_notifications_age",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_notifications_announcement_key",
        "notifications",
        ["idempotency_key"],
        unique=True,
        postgresql_where=sa.text("user_id IS NULL"),
    )
    op.create_table(
        "operator_sessions",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"],
            ["operators.id"],
            name=op.f("fk_operator_sessions_operator_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_operator_sessions")),
    )
    op.create_index(
        op.f("ix_operator_sessions_operator_id"), "operator_sessions", ["operator_id"], unique=False
    )
    op.create_table(
        "partner_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["item_id"], ["catalog_items.id"], name=op.f("fk_partner_codes_item_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partner_codes")),
        sa.UniqueConstraint("code", name=op.f("uq_partner_codes_code")),
    )
    op.create_index(
        op.f("ix_partner_codes_item_id_id"),
        "partner_codes",
        ["item_id", "id"],
        unique=False,
        postgresql_where=sa.text("issued_at IS NULL"),
    )
    op.create_table(
        "point_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "tripBase",
                "gradeBonus",
                "distanceBonus",
                "tripReversal",
                "quizPrize",
                "post",
                "postReversal",
                "postRestoration",
                "comment",
                "commentReversal",
                "commentRestoration",
                "inviterBonus",
                "inviteeBonus",
                "eventReward",
                "redemption",
                "redemptionRefund",
                name="pointentrykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_point_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_point_entries")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_point_entries_user_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_point_entries_debits",
        "point_entries",
        ["user_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("amount <= 0"),
    )
    op.create_index(
        op.f("ix_point_entries_user_id_created_at_id"),
        "point_entries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "driving", "transit", "eco", "general", name="topic", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("points_awarded", sa.Integer(), nullable=False),
        sa.Column("hide_action_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_posts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(op.f("ix_posts_created_at_id"), "posts", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_posts_hidden",
        "posts",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("hide_action_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_posts_topic_created_at_id"), "posts", ["topic", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_posts_user_id"), "posts", ["user_id"], unique=False)
    op.create_table(
        "quiz_entries",
        sa.Column("quiz_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("answers", postgresql.ARRAY(sa.Integer(), zero_indexes=True), nullable=False),
        sa.Column("survived_to", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["quiz_id"], ["quizzes.id"], name=op.f("fk_quiz_entries_quiz_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quiz_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("quiz_id", "user_id", name=op.f("pk_quiz_entries")),
    )
    op.create_index(op.f("ix_quiz_entries_user_id"), "quiz_entries", ["user_id"], unique=False)
    op.create_table(
        "quiz_questions",
        sa.Column("quiz_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("options", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("answer", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["quiz_id"], ["quizzes.id"], name=op.f("fk_quiz_questions_quiz_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("quiz_id", "index", name=op.f("pk_quiz_questions")),
    )
    op.create_table(
        "redemptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("cost_points", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "issued",
                "failed",
                "refunded",
                name="redemptionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(state = 'issued') = (code IS NOT NULL)",
            name=op.f("ck_redemptions_code_only_when_issued"),
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["catalog_items.id"], name=op.f("fk_redemptions_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_redemptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_redemptions")),
    )
    op.create_index(
        op.f("ix_redemptions_created_at"),
        "redemptions",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("settled_at IS NULL"),
    )
    op.create_index(
        op.f("ix_redemptions_user_id_created_at_id"),
        "redemptions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "score_snapshots",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("safety_30d", sa.Integer(), nullable=True),
        sa.Column("eco_30d", sa.Integer(), nullable=True),
        sa.Column(
            "grade",
            sa.Enum("A", "B", "C", "D", name="grade", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_score_snapshots_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_score_snapshots")),
    )
    op.create_table(
        "support_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("diagnostics", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "answered", name="ticketstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_support_tickets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_tickets")),
    )
    op.create_index(
        op.f("ix_support_tickets_status_created_at_id"),
        "support_tickets",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_tickets_user_id_created_at_id"),
        "support_tickets",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "uploading", "scored", "rejected", name="tripstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "impossibleSpeed",
                "locationJump",
                "inFuture",
                "beforeAccount",
                "tooShort",
                "duplicate",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "mode",
            sa.Enum("car", "transit", "other", name="tripmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("track_point_count", sa.Integer(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_s", sa.BigInteger(), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("overlap_distance_km", sa.Double(), nullable=False),
        sa.Column(
            "detected_event_counts",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("sudden_start_count", sa.Integer(), nullable=False),
        sa.Column("hard_accel_count", sa.Integer(), nullable=False),
        sa.Column("hard_brake_count", sa.Integer(), nullable=False),
        sa.Column("speeding_count", sa.Integer(), nullable=False),
        sa.Column("safety_score", sa.Integer(), nullable=True),
        sa.Column("eco_score", sa.Integer(), nullable=True),
        sa.Column("co2_g", sa.Integer(), nullable=False),
        sa.Column("harsh_driving_co2_g", sa.Integer(), nullable=False),
        sa.Column("base_points", sa.Integer(), nullable=False),
        sa.Column("grade_bonus_points", sa.Integer(), nullable=False),
        sa.Column("distance_bonus_points", sa.Integer(), nullable=False),
        sa.Column("points_awarded", sa.Integer(), nullable=False),
        sa.Column(
            "bonus_grade",
            sa.Enum("A", "B", "C", "D", name="grade", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
    )
    op.create_index(
        "ix_trips_by_car",
        "trips",
        ["user_id", "end_at"],
        unique=False,
        postgresql_where=sa.text("mode = 'car'"),
    )
    op.create_index(
        "ix_trips_counted",
        "trips",
        ["user_id", "end_at"],
        unique=False,
        postgresql_where=sa.text("distance_km > 0"),
    )
    op.create_index(
        "ix_trips_uploading",
        "trips",
        ["uploaded_at"],
        unique=False,
        postgresql_where=sa.text("state = 'uploading'"),
    )
    op.create_index(
        op.f("ix_trips_user_id_start_at_id"), "trips", ["user_id", "start_at", "id"], unique=False
    )
    op.create_table(
        "user_blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("fk_user_blocks_blocked_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_blocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id", name=op.f("pk_user_blocks")),
    )
    op.create_index(
        op.f("ix_user_blocks_blocked_user_id"), "user_blocks", ["blocked_user_id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("points_awarded", sa.Integer(), nullable=False),
        sa.Column("hide_action_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_comments_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(
        "ix_comments_hidden",
        "comments",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("hide_action_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"),
        "comments",
        ["post_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_comments_user_id"), "comments", ["user_id"], unique=False)
    op.create_table(
        "notification_reads",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_notification_reads_notification_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_reads_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "notification_id", name=op.f("pk_notification_reads")),
    )
    op.create_index(
        op.f("ix_notification_reads_notification_id"),
        "notification_reads",
        ["notification_id"],
        unique=False,
    )
    op.create_table(
        "parking_spots",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_parking_spots_trip_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_parking_spots_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_parking_spots")),
    )
    op.create_index(op.f("ix_parking_spots_trip_id"), "parking_spots", ["trip_id"], unique=False)
    op.create_table(
        "post_likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_likes_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_post_likes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_post_likes")),
    )
    op.create_index(op.f("ix_post_likes_user_id"), "post_likes", ["user_id"], unique=False)
    op.create_table(
        "driving_events",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("t", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "suddenStart",
                "hardAccel",
                "hardBrake",
                "speeding",
                name="eventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("from_speed_kmh", sa.Double(), nullable=False),
        sa.Column("to_speed_kmh", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_driving_events_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "t", "type", name=op.f("pk_driving_events")),
        schema="route_data",
    )
    op.create_table(
        "track_batches",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("batch_index", sa.Integer(), nullable=False),
        sa.Column("times_ms", sa.ARRAY(sa.BigInteger()), nullable=False),
        sa.Column("lats_e7", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("lons_e7", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("speeds_kmh", sa.ARRAY(sa.REAL()), nullable=False),
        sa.Column("accuracies_m", sa.ARRAY(sa.REAL()), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_track_batches_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "batch_index", name=op.f("pk_track_batches")),
        schema="route_data",
    )
    op.create_table(
        "trip_routes",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("thumbnail", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("segments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("speeds_kmh", sa.ARRAY(sa.REAL()), nullable=False),
        sa.Column("top_speed_kmh", sa.Double(), nullable=False),
        sa.Column("end_lat", sa.Double(), nullable=False),
        sa.Column("end_lon", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_routes_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", name=op.f("pk_trip_routes")),
        schema="route_data",
    )
    op.create_table(
        "support_replies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id"],
            ["support_tickets.id"],
            name=op.f("fk_support_replies_ticket_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_replies")),
    )
    op.create_index(
        op.f("ix_support_replies_ticket_id"), "support_replies", ["ticket_id"], unique=False
    )
    op.create_table(
        "content_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "abuse",
                "inappropriate",
                "privacy",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(post_id IS NULL) <> (comment_id IS NULL)",
            name=op.f("ck_content_reports_single_target"),
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"],
            ["comments.id"],
            name=op.f("fk_content_reports_comment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_content_reports_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_content_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_reports")),
        sa.UniqueConstraint(
            "comment_id", "user_id", name=op.f("uq_content_reports_comment_id_user_id")
        ),
        sa.UniqueConstraint("post_id", "user_id", name=op.f("uq_content_reports_post_id_user_id")),
    )
    op.create_index(
        "ix_content_reports_open",
        "content_reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_open"),
    )
    op.create_index(
        op.f("ix_content_reports_user_id"), "content_reports", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_content_reports_user_id"), table_name="content_reports")
    op.drop_index(
        "ix_content_reports_open", table_name="content_reports", postgresql_where=sa.text("is_open")
    )
    op.drop_table("content_reports")
    op.drop_index(op.f("ix_support_replies_ticket_id"), table_name="support_replies")
    op.drop_table("support_replies")
    op.drop_table("trip_routes", schema="route_data")
    op.drop_table("track_batches", schema="route_data")
    op.drop_table("driving_events", schema="route_data")
    op.drop_index(op.f("ix_post_likes_user_id"), table_name="post_likes")
    op.drop_table("post_likes")
    op.drop_index(op.f("ix_parking_spots_trip_id"), table_name="parking_spots")
    op.drop_table("parking_spots")
    op.drop_index(op.f("ix_notification_reads_notification_id"), table_name="notification_reads")
    op.drop_table("notification_reads")
    op.drop_index(op.f("ix_comments_user_id"), table_name="comments")
    op.drop_index(op.f("ix_comments_post_id_created_at_id"), table_name="comments")
    op.drop_index(
        "ix_comments_hidden",
        table_name="comments",
        postgresql_where=sa.text("hide_action_id IS NOT NULL"),
    )
    op.drop_table("comments")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_user_blocks_blocked_user_id"), table_name="user_blocks")
    op.drop_table("user_blocks")
    op.drop_index(op.f("ix_trips_user_id_start_at_id"), table_name="trips")
    op.drop_index(
        "ix_trips_uploading", table_name="trips", postgresql_where=sa.text("state = 'uploading'")
    )
    op.drop_index(
        "ix_trips_counted", table_name="trips", postgresql_where=sa.text("distance_km > 0")
    )
    op.drop_index("ix_trips_by_car", table_name="trips", postgresql_where=sa.text("mode = 'car'"))
    op.drop_table("trips")
    op.drop_index(op.f("ix_support_tickets_user_id_created_at_id"), table_name="support_tickets")
    op.drop_index(op.f("ix_support_tickets_status_created_at_id"), table_name="support_tickets")
    op.drop_table("support_tickets")
    op.drop_table("score_snapshots")
    op.drop_index(op.f("ix_redemptions_user_id_created_at_id"), table_name="redemptions")
    op.drop_index(
        op.f("ix_redemptions_created_at"),
        table_name="redemptions",
        postgresql_where=sa.text("settled_at IS NULL"),
    )
    op.drop_table("redemptions")
    op.drop_table("quiz_questions")
    op.drop_index(op.f("ix_quiz_entries_user_id"), table_name="quiz_entries")
    op.drop_table("quiz_entries")
    op.drop_index(op.f("ix_posts_user_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_topic_created_at_id"), table_name="posts")
    op.drop_index(
        "ix_posts_hidden",
        table_name="posts",
        postgresql_where=sa.text("hide_action_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_posts_created_at_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(op.f("ix_point_entries_user_id_created_at_id"), table_name="point_entries")
    op.drop_index(
        "ix_point_entries_debits",
        table_name="point_entries",
        postgresql_where=sa.text("amount <= 0"),
    )
    op.drop_table("point_entries")
    op.drop_index(
        op.f("ix_partner_codes_item_id_id"),
        table_name="partner_codes",
        postgresql_where=sa.text("issued_at IS NULL"),
    )
    op.drop_table("partner_codes")
    op.drop_index(op.f("ix_operator_sessions_operator_id"), table_name="operator_sessions")
    op.drop_table("operator_sessions")
    op.drop_index(
        "uq_notifications_announcement_key",
        table_name="notifications",
        postgresql_where=sa.text("user_id IS NULL"),
    )
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index("ix_notifications_age", table_name="notifications", postgresql_using="brin")
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_invitations_inviter_id_created_at_id"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_table("event_news_consents")
    op.drop_index(op.f("ix_event_claims_event_id"), table_name="event_claims")
    op.drop_table("event_claims")
    op.drop_index(op.f("ix_deleted_trips_user_id_start_at"), table_name="deleted_trips")
    op.drop_index(op.f("ix_deleted_trips_user_id_end_at"), table_name="deleted_trips")
    op.drop_table("deleted_trips")
    op.drop_index(op.f("ix_users_invited_by"), table_name="users")
    op.drop_table("users")
    op.drop_table("used_phones")
    op.drop_table("transit_imports")
    op.drop_table("traffic_speeds")
    op.drop_table("traffic_aggregation")
    op.drop_index(op.f("ix_sms_requests_phone_hash_created_at"), table_name="sms_requests")
    op.drop_index(op.f("ix_sms_requests_address_hash_created_at"), table_name="sms_requests")
    op.drop_table("sms_requests")
    op.drop_index(
        "ix_quizzes_unsettled_date",
        table_name="quizzes",
        postgresql_where=sa.text("settled_at IS NULL"),
    )
    op.drop_table("quizzes")
    op.drop_table("phone_verifications")
    op.drop_table("operators")
    op.drop_table("operator_sign_in_counters")
    op.drop_index(op.f("ix_events_end_at"), table_name="events")
    op.drop_table("events")
    op.drop_table("console_form_submissions")
    op.drop_table("catalog_items")
    op.execute("DROP SCHEMA route_data")
