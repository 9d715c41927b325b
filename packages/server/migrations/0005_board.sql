CREATE TYPE pair_rule_kind AS ENUM ('prefer', 'avoid');
CREATE TYPE game_status AS ENUM ('planned', 'live', 'final', 'void');
CREATE TYPE game_event AS ENUM ('MD', 'WD', 'XD', 'OPEN');

CREATE TABLE pair_rules (
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    first_membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    second_membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    kind pair_rule_kind NOT NULL,
    PRIMARY KEY (first_membership_id, second_membership_id),
    CHECK (first_membership_id < second_membership_id)
);
CREATE INDEX ON pair_rules (club_id);
CREATE INDEX ON pair_rules (second_membership_id);

CREATE TABLE rounds (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    session_id uuid NOT NULL REFERENCES club_sessions ON DELETE CASCADE,
    number integer NOT NULL,
    -- NULL while the round is planned.
    started_at timestamptz,
    UNIQUE (session_id, number) DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE games (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    session_id uuid NOT NULL REFERENCES club_sessions ON DELETE CASCADE,
    round_id uuid NOT NULL REFERENCES rounds ON DELETE CASCADE,
    court_number integer NOT NULL,
    status game_status NOT NULL DEFAULT 'planned',
    event game_event NOT NULL,
    -- Play order, which streaks and history follow.
    started_at timestamptz,
    score_a integer,
    score_b integer,
    -- When the first score reached the server; it opens the 24-hour edit window.
    finished_at timestamptz,
    -- When the current score was entered, which decides the last write.
    score_edited_at timestamptz,
    scored_by uuid REFERENCES memberships ON DELETE SET NULL
);
CREATE INDEX ON games (session_id);
CREATE INDEX ON games (round_id);
CREATE INDEX ON games (scored_by);

CREATE TABLE game_players (
    game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
    -- Slots 0 and 1 are team A; 2 and 3 are team B.
    slot integer NOT NULL CHECK (slot BETWEEN 0 AND 3),
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    -- Set while the game is final. They are per player, since partners can have different K.
    rating_before integer,
    k_factor integer,
    rating_delta integer,
    PRIMARY KEY (game_id, slot),
    UNIQUE (game_id, membership_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON game_players (membership_id);
