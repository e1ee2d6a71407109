"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("push_environment", sa.Text(), nullable=False),
        sa.Column("notifications_allowed", sa.Boolean(), nullable=False),
        sa.Column("snapshot_revision", sa.BigInteger(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_devices_secret_hash")),
    )
    op.create_index(op.f("ix_devices_last_seen_at"), "devices", ["last_seen_at"], unique=False)
    op.create_table(
        "oauth_clients",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("redirect_uris", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=True),
        sa.Column("document_fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_oauth_clients")),
    )
    op.create_index(
        op.f("ix_oauth_clients_last_used_at"), "oauth_clients", ["last_used_at"], unique=False
    )
    op.create_table(
        "connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("assistant_name", sa.Text(), nullable=False),
        sa.Column("paired_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_connections_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connections")),
    )
    op.create_index(op.f("ix_connections_device_id"), "connections", ["device_id"], unique=False)
    op.create_index(op.f("ix_connections_revoked_at"), "connections", ["revoked_at"], unique=False)
    op.create_table(
        "alarms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("hour", sa.SmallInteger(), nullable=False),
        sa.Column("minute", sa.SmallInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("repeat_days", postgresql.ARRAY(sa.SmallInteger(), dimensions=1), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("fail_reason", sa.Text(), nullable=True),
        sa.Column("inactive_reason", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_alarms_connection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alarms")),
    )
    op.create_index(
        op.f("ix_alarms_connection_id_deleted_at"),
        "alarms",
        ["connection_id", "deleted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_alarms_created_at"),
        "alarms",
        ["created_at"],
        unique=False,
        postgresql_where="revision IS NULL",
    )
    op.create_index(
        op.f("ix_alarms_deleted_at"),
        "alarms",
        ["deleted_at"],
        unique=False,
        postgresql_where="deleted_at IS NOT NULL",
    )
    op.create_table(
        "authorization_codes",
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=True),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("code_challenge_method", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["oauth_clients.id"],
            name=op.f("fk_authorization_codes_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_authorization_codes_connection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("secret_hash", name=op.f("pk_authorization_codes")),
    )
    op.create_index(
        op.f("ix_authorization_codes_client_id"), "authorization_codes", ["client_id"], unique=False
    )
    op.create_index(
        op.f("ix_authorization_codes_connection_id"),
        "authorization_codes",
        ["connection_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_authorization_codes_expires_at"),
        "authorization_codes",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "pairing_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("code_words", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("code_key", sa.Text(), nullable=False),
        sa.Column("stored_state", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("match_words", sa.ARRAY(sa.Text()), nullable=True),
        sa.Column("client_name", sa.Text(), nullable=True),
        sa.Column("redirect_host", sa.Text(), nullable=True),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_pairing_sessions_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_pairing_sessions_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pairing_sessions")),
    )
    op.create_index(
        op.f("ix_pairing_sessions_connection_id"),
        "pairing_sessions",
        ["connection_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pairing_sessions_device_id"), "pairing_sessions", ["device_id"], unique=False
    )
    op.create_index(
        op.f("ix_pairing_sessions_expires_at"), "pairing_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        "uq_open_pairing_code_key",
        "pairing_sessions",
        ["code_key"],
        unique=True,
        postgresql_where=sa.text("stored_state IN ('shown', 'code_entered')"),
    )
    op.create_index(
        "uq_open_pairing_device",
        "pairing_sessions",
        ["device_id"],
        unique=True,
        postgresql_where=sa.text("stored_state IN ('shown', 'code_entered')"),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("grace_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["oauth_clients.id"],
            name=op.f("fk_refresh_tokens_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_refresh_tokens_connection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("secret_hash", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_client_id"), "refresh_tokens", ["client_id"], unique=False
    )
    op.create_index(
        op.f("ix_refresh_tokens_connection_id"), "refresh_tokens", ["connection_id"], unique=False
    )
    op.create_index(
        op.f("ix_refresh_tokens_expires_at"), "refresh_tokens", ["expires_at"], unique=False
    )
    op.create_table(
        "commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("alarm_id", sa.Uuid(), nullable=False),
        sa.Column("op", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("alarm_limit", sa.Integer(), nullable=True),
        sa.Column("push_count", sa.Integer(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["alarm_id"], ["alarms.id"], name=op.f("fk_commands_alarm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_commands_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_commands_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commands")),
    )
    op.create_index(
        op.f("ix_commands_alarm_id_sequence_number"),
        "commands",
        ["alarm_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_commands_connection_id_finished_at"),
        "commands",
        ["connection_id", "finished_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_commands_device_id_finished_at"),
        "commands",
        ["device_id", "finished_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_commands_finished_at"),
        "commands",
        ["finished_at"],
        unique=False,
        postgresql_where="finished_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_commands_state_requested_at"), "commands", ["state", "requested_at"], unique=False
    )
    op.create_table(
        "sign_in_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("authorization_query", sa.Text(), nullable=False),
        sa.Column("redirect_host", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("browser_secret_hash", sa.Text(), nullable=True),
        sa.Column("pairing_session_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["oauth_clients.id"],
            name=op.f("fk_sign_in_requests_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["pairing_session_id"],
            ["pairing_sessions.id"],
            name=op.f("fk_sign_in_requests_pairing_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_requests")),
        sa.UniqueConstraint(
            "pairing_session_id", name=op.f("uq_sign_in_requests_pairing_session_id")
        ),
    )
    op.create_index(
        op.f("ix_sign_in_requests_client_id"), "sign_in_requests", ["client_id"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_requests_expires_at"), "sign_in_requests", ["expires_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_sign_in_requests_expires_at"), table_name="sign_in_requests")
    op.drop_index(op.f("ix_sign_in_requests_client_id"), table_name="sign_in_requests")
    op.drop_table("sign_in_requests")
    op.drop_index(op.f("ix_commands_state_requested_at"), table_name="commands")
    op.drop_index(
        op.f("ix_commands_finished_at"),
        table_name="commands",
        postgresql_where="finished_at IS NOT NULL",
    )
    op.drop_index(op.f("ix_commands_device_id_finished_at"), table_name="commands")
    op.drop_index(op.f("ix_commands_connection_id_finished_at"), table_name="commands")
    op.drop_index(op.f("ix_commands_alarm_id_sequence_number"), table_name="commands")
    op.drop_table("commands")
    op.drop_index(op.f("ix_refresh_tokens_expires_at"), table_name="refresh_tokens")
    op.drop_index(op.f("ix_refresh_tokens_connection_id"), table_name="refresh_tokens")
    op.drop_index(op.f("ix_refresh_tokens_client_id"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_index(
        "uq_open_pairing_device",
        table_name="pairing_sessions",
        postgresql_where=sa.text("stored_state IN ('shown', 'code_entered')"),
    )
    op.drop_index(
        "uq_open_pairing_code_key",
        table_name="pairing_sessions",
        postgresql_where=sa.text("stored_state IN ('shown', 'code_entered')"),
    )
    op.drop_index(op.f("ix_pairing_sessions_expires_at"), table_name="pairing_sessions")
    op.drop_index(op.f("ix_pairing_sessions_device_id"), table_name="pairing_sessions")
    op.drop_index(op.f("ix_pairing_sessions_connection_id"), table_name="pairing_sessions")
    op.drop_table("pairing_sessions")
    op.drop_index(op.f("ix_authorization_codes_expires_at"), table_name="authorization_codes")
    op.drop_index(op.f("ix_authorization_codes_connection_id"), table_name="authorization_codes")
    op.drop_index(op.f("ix_authorization_codes_client_id"), table_name="authorization_codes")
    op.drop_table("authorization_codes")
    op.drop_index(
        op.f("ix_alarms_deleted_at"), table_name="alarms", postgresql_where="deleted_at IS NOT NULL"
    )
    op.drop_index(
        op.f("ix_alarms_created_at"), table_name="alarms", postgresql_where="revision IS NULL"
    )
    op.drop_index(op.f("ix_alarms_connection_id_deleted_at"), table_name="alarms")
    op.drop_table("alarms")
    op.drop_index(op.f("ix_connections_revoked_at"), table_name="connections")
    op.drop_index(op.f("ix_connections_device_id"), table_name="connections")
    op.drop_table("connections")
    op.drop_index(op.f("ix_oauth_clients_last_used_at"), table_name="oauth_clients")
    op.drop_table("oauth_clients")
    op.drop_index(op.f("ix_devices_last_seen_at"), table_name="devices")
    op.drop_table("devices")
