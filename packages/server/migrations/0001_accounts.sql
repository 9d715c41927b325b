CREATE TYPE gender AS ENUM ('male', 'female', 'unspecified');
CREATE TYPE language AS ENUM ('ja', 'en');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    -- NULL until the first-time profile step.
    display_name text CHECK (char_length(display_name) BETWEEN 1 AND 40),
    gender gender NOT NULL DEFAULT 'unspecified',
    -- Space-separated keys: hair, hair colour, skin, outfit, then the parts.
    avatar text NOT NULL,
    language language NOT NULL,
    displayed_title_key text,
    notify_evening_before boolean NOT NULL DEFAULT true,
    notify_morning_of boolean NOT NULL DEFAULT true,
    notify_promotion boolean NOT NULL DEFAULT true,
    notify_nudge boolean NOT NULL DEFAULT true,
    notify_by_email boolean NOT NULL DEFAULT true,
    pro_expires_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE TABLE auth_tokens (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Kept on the credential, so that signing out also stops the pushes to that phone.
    push_token text,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_tokens (user_id);
CREATE INDEX ON auth_tokens (expires_at);
CREATE INDEX ON auth_tokens (push_token) WHERE push_token IS NOT NULL;

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hmac bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TYPE rate_limit_kind AS ENUM (
    'code_request_by_email',
    'code_request_by_ip',
    'code_failure_by_email',
    'code_failure_by_ip',
    'invite_failure_by_user'
);

-- Rate limits are counted here, so that they hold across instances and restarts.
CREATE TABLE rate_limit_events (
    kind rate_limit_kind NOT NULL,
    subject text NOT NULL,
    occurred_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_events (kind, subject, occurred_at);

-- The `writeId` of each applied write from a phone's queue.
CREATE TABLE applied_writes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    write_id uuid NOT NULL,
    applied_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, write_id)
);
CREATE INDEX ON applied_writes USING brin (applied_at);
