-- A store subscription belongs to the first account that presents its receipt.
CREATE TABLE subscriptions (
    -- The store's id, which stays the same across renewals.
    id text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (user_id);
