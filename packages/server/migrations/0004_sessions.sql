CREATE TYPE session_status AS ENUM ('open', 'closed', 'cancelled');
CREATE TYPE reply_state AS ENUM (
    'attending', 'undecided', 'absent', 'waitlisted', 'pending_visitor', 'rejected'
);

CREATE TABLE session_templates (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    -- A serialised `SessionSettings`.
    settings jsonb NOT NULL,
    -- 0 is Sunday.
    weekday integer CHECK (weekday BETWEEN 0 AND 6),
    repeat_weekly boolean NOT NULL,
    -- The last club-local date that weekly creation has covered. It only moves forward, so a
    -- session that was cancelled or moved is never created again.
    scheduled_through date,
    created_at timestamptz NOT NULL,
    CHECK (weekday IS NOT NULL OR NOT repeat_weekly)
);
CREATE INDEX ON session_templates (club_id, created_at);
CREATE INDEX ON session_templates (scheduled_through) WHERE repeat_weekly;

CREATE TABLE club_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    venue text NOT NULL,
    notes text NOT NULL DEFAULT '',
    court_count integer NOT NULL CHECK (court_count BETWEEN 1 AND 10),
    capacity integer CHECK (capacity BETWEEN 4 AND 200),
    fee integer NOT NULL CHECK (fee BETWEEN 0 AND 100000),
    -- NULL when visitors pay `fee`.
    visitor_fee integer CHECK (visitor_fee BETWEEN 0 AND 100000),
    target_points integer NOT NULL DEFAULT 21 CHECK (target_points IN (11, 15, 21)),
    has_deuce boolean NOT NULL DEFAULT true,
    status session_status NOT NULL DEFAULT 'open',
    -- Postpones the automatic close.
    reopened_at timestamptz,
    template_id uuid REFERENCES session_templates ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    CHECK (ends_at > starts_at)
);
CREATE INDEX ON club_sessions (club_id, starts_at);
CREATE INDEX ON club_sessions (starts_at) WHERE status = 'open';
CREATE INDEX ON club_sessions (template_id) WHERE template_id IS NOT NULL;

CREATE TABLE replies (
    session_id uuid NOT NULL REFERENCES club_sessions ON DELETE CASCADE,
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    state reply_state NOT NULL,
    wait_position integer,
    -- When the person made the edit, which decides the last write. A promotion does not change it.
    edited_at timestamptz NOT NULL,
    -- A visitor's message to the organisers.
    application_message text NOT NULL DEFAULT '',
    PRIMARY KEY (session_id, membership_id),
    CHECK ((state = 'waitlisted') = (wait_position IS NOT NULL)),
    -- Deferred, so that one statement can renumber the waitlist.
    UNIQUE (session_id, wait_position) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON replies (membership_id);

-- A user's iCalendar subscription.
CREATE TABLE calendar_feeds (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);
