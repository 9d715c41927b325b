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

-- Each final game once per player, from that player's side. The slot XOR 1 is the partner, and
-- XOR 2 and 3 are the opponents. They are outer joins, which the planner drops when unused.
CREATE VIEW player_results AS
SELECT
    p.membership_id,
    p.game_id,
    p.slot,
    p.rating_before,
    p.rating_delta,
    g.session_id,
    g.event,
    g.started_at,
    g.finished_at,
    CASE WHEN p.slot < 2 THEN g.score_a ELSE g.score_b END AS points_for,
    CASE WHEN p.slot < 2 THEN g.score_b ELSE g.score_a END AS points_against,
    partner.membership_id AS partner_id,
    ARRAY[first_opponent.membership_id, second_opponent.membership_id] AS opponent_ids,
    (first_opponent.rating_before + second_opponent.rating_before
        - p.rating_before - partner.rating_before)::float8 / 2 AS opponent_rating_gap
FROM game_players p
JOIN games g ON g.id = p.game_id
LEFT JOIN game_players partner
    ON partner.game_id = p.game_id AND partner.slot = p.slot # 1
LEFT JOIN game_players first_opponent
    ON first_opponent.game_id = p.game_id AND first_opponent.slot = p.slot # 2
LEFT JOIN game_players second_opponent
    ON second_opponent.game_id = p.game_id AND second_opponent.slot = p.slot # 3
WHERE g.status = 'final';
