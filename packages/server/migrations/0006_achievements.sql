CREATE TYPE goal_metric AS ENUM ('games', 'wins', 'rating');

CREATE TABLE title_awards (
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    title_key text NOT NULL,
    -- The game whose score or void awarded the title; NULL when a merge did.
    game_id uuid REFERENCES games ON DELETE SET NULL,
    earned_at timestamptz NOT NULL,
    PRIMARY KEY (membership_id, title_key)
);
CREATE INDEX ON title_awards (game_id);

-- The title metrics over a member's final games, so that a new score need not replay them all.
CREATE TABLE title_progress (
    membership_id uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
    -- A serialised `TitleProgress`.
    progress jsonb NOT NULL
);

CREATE TABLE monthly_goals (
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    -- The first day of the month, in the club's time zone.
    month date NOT NULL,
    metric goal_metric NOT NULL,
    target integer NOT NULL CHECK (target > 0),
    PRIMARY KEY (membership_id, month)
);

-- Each final game once per player, with the score from that player's side.
CREATE VIEW player_results AS
SELECT
    p.membership_id,
    p.slot,
    p.rating_before,
    p.rating_delta,
    g.id AS game_id,
    g.session_id,
    g.event,
    g.started_at,
    g.finished_at,
    CASE WHEN p.slot < 2 THEN g.score_a ELSE g.score_b END AS points_for,
    CASE WHEN p.slot < 2 THEN g.score_b ELSE g.score_a END AS points_against
FROM game_players p
JOIN games g ON g.id = p.game_id
WHERE g.status = 'final';
