-- A user's inbox.
CREATE TABLE notifications (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    session_id uuid REFERENCES club_sessions ON DELETE CASCADE,
    -- A serialised `NotificationContent`.
    content jsonb NOT NULL,
    -- The session as it was when the notification was written; it may move later.
    session_starts_at timestamptz,
    session_venue text,
    created_at timestamptz NOT NULL,
    is_read boolean NOT NULL DEFAULT false
);
CREATE INDEX ON notifications (user_id, id);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
-- Account deletion finds the notifications that name the user by this expression.
CREATE INDEX ON notifications (club_id, (content ->> 'name'));
CREATE INDEX ON notifications (session_id);
CREATE INDEX ON notifications USING brin (created_at);

-- Notifications that still have to be pushed or emailed.
CREATE TABLE outbox (
    notification_id bigint PRIMARY KEY REFERENCES notifications ON DELETE CASCADE,
    -- Scheduled notifications go out in bulk, and must not delay those that a tap caused.
    is_bulk boolean NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL
);
CREATE INDEX ON outbox (is_bulk, next_attempt_at);

CREATE TYPE reminder_kind AS ENUM ('evening_before', 'morning_of', 'nudge');

-- Each reminder goes out once per session, kind and start time, so a moved session is reminded again.
CREATE TABLE sent_reminders (
    session_id uuid NOT NULL REFERENCES club_sessions ON DELETE CASCADE,
    kind reminder_kind NOT NULL,
    starts_at timestamptz NOT NULL,
    PRIMARY KEY (session_id, kind, starts_at)
);
