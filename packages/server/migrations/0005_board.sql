CREATE TYPE pair_rule_kind AS ENUM ('prefer', 'avoid');
CREATE TYPE pairing_mode AS ENUM ('open', 'mixed', 'gender_split');
CREATE TYPE pairing_priority AS ENUM ('balanced', 'variety', 'similar_level');
CREATE TYPE game_status AS ENUM ('planned', 'live', 'final', 'void');
CREATE TYPE game_event AS ENUM ('MD', 'WD', 'XD', 'OPEN');

-- Applies only while the club has the organiser tools.
ALTER TABLE clubs ADD COLUMN pairing_priority pairing_priority NOT NULL DEFAULT 'balanced';

ALTER TABLE club_sessions ADD COLUMN pairing_mode pairing_mode NOT NULL DEFAULT 'open';

-- An attendee's availability. The times are club-local.
ALTER TABLE replies
    ADD COLUMN arrival_time time,
    ADD COLUMN departure_time time,
    ADD COLUMN is_on_break boolean NOT NULL DEFAULT false;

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

-- A round on all courts, or the refill of one court.
CREATE TABLE rounds (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    session_id uuid NOT NULL REFERENCES club_sessions ON DELETE CASCADE,
    -- Play order is `started_at`, then this.
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    -- A refill shares the number of the round that it follows.
    number integer NOT NULL,
    is_refill boolean NOT NULL DEFAULT false,
    -- What the round was generated for. A planned round is stale once any of the three differs.
    court_count integer NOT NULL DEFAULT 1,
    mode pairing_mode NOT NULL DEFAULT 'open',
    available_ids uuid[] NOT NULL DEFAULT '{}',
    -- NULL while the round is planned.
    started_at timestamptz,
    -- A replaced plan is kept, since a phone without signal may still play it. `started_at` wins.
    discarded_at timestamptz,
    -- The last swap, which decides the last write.
    lineup_edited_at timestamptz,
    lineup_edited_by uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON rounds (session_id);
CREATE INDEX ON rounds (discarded_at) WHERE discarded_at IS NOT NULL AND started_at IS NULL;
CREATE INDEX ON rounds (lineup_edited_by) WHERE lineup_edited_by IS NOT NULL;

-- The attendees whom a started round left out. Rest counts are replayed from these rows.
CREATE TABLE round_rests (
    round_id uuid NOT NULL REFERENCES rounds ON DELETE CASCADE,
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    -- Unavailable, as opposed to passed over.
    is_away boolean NOT NULL,
    PRIMARY KEY (round_id, membership_id)
);
CREATE INDEX ON round_rests (membership_id);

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
    scored_by uuid REFERENCES memberships ON DELETE SET NULL,
    -- The players whom a substitute replaced, so that a line-up from before that is recognised.
    substituted_ids uuid[] NOT NULL DEFAULT '{}'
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
    -- Copied from the game while it is final, for the history index and for `event_records`.
    started_at timestamptz,
    is_win boolean,
    PRIMARY KEY (game_id, slot),
    UNIQUE (game_id, membership_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON game_players (membership_id, started_at);

-- The nested values in which the board reads a session's rounds with one statement.
CREATE TYPE board_game AS (
    id uuid,
    court_number integer,
    status game_status,
    event game_event,
    score_a integer,
    score_b integer,
    membership_ids uuid[],
    ratings_before integer[]
);

CREATE TYPE board_round AS (
    id uuid,
    number integer,
    is_refill boolean,
    court_count integer,
    mode pairing_mode,
    available_ids uuid[],
    started_at timestamptz,
    games board_game[]
);
