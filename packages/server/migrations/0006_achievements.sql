CREATE TABLE title_awards (
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    title_key text NOT NULL,
    game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
    earned_at timestamptz NOT NULL,
    PRIMARY KEY (membership_id, title_key)
);
CREATE INDEX ON title_awards (game_id);
