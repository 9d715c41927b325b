CREATE TYPE member_role AS ENUM ('owner', 'admin', 'member', 'visitor');

CREATE TABLE clubs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    invite_code text NOT NULL UNIQUE,
    time_zone text NOT NULL DEFAULT 'Asia/Tokyo',
    hide_ratings boolean NOT NULL DEFAULT false,
    is_public boolean NOT NULL,
    -- Set by an operator; it overrides `is_public`.
    is_unlisted boolean NOT NULL DEFAULT false,
    latitude double precision,
    longitude double precision,
    prefecture text,
    payment_instructions text NOT NULL DEFAULT '',
    monthly_due_amount integer NOT NULL DEFAULT 0,
    dues_replace_fees boolean NOT NULL DEFAULT false,
    created_by uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    CHECK ((latitude IS NULL) = (longitude IS NULL))
);
CREATE INDEX ON clubs (latitude, longitude) WHERE is_public;
CREATE INDEX ON clubs (prefecture) WHERE is_public;
CREATE INDEX ON clubs (created_by);

ALTER TABLE users
    ADD COLUMN pro_club_id uuid REFERENCES clubs ON DELETE SET NULL,
    ADD COLUMN pro_club_chosen_at timestamptz;
CREATE INDEX ON users (pro_club_id) WHERE pro_club_id IS NOT NULL;

-- A roster entry. It outlives leaving, removal and account deletion, so history stays readable.
CREATE TABLE memberships (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    -- NULL for a name-only member, a walk-in guest or a deleted account.
    user_id uuid REFERENCES users ON DELETE SET NULL,
    -- With a user, these five are copies of the user's, so that a roster is read from one table.
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
    gender gender NOT NULL,
    avatar text,
    displayed_title_key text,
    pro_expires_at timestamptz,
    role member_role NOT NULL,
    starting_rating integer NOT NULL DEFAULT 1500,
    -- Invariant: `starting_rating` plus the deltas of the member's final games.
    rating integer NOT NULL DEFAULT 1500,
    games_played integer NOT NULL DEFAULT 0,
    is_dues_exempt boolean NOT NULL DEFAULT false,
    joined_at timestamptz NOT NULL,
    left_at timestamptz,
    -- Set on the entry that a merge retired; queued writes may still name it.
    merged_into_id uuid REFERENCES memberships ON DELETE CASCADE,
    is_current_member boolean NOT NULL
        GENERATED ALWAYS AS (left_at IS NULL AND role <> 'visitor') STORED,
    UNIQUE (club_id, user_id)
);
CREATE INDEX ON memberships (user_id);
CREATE INDEX ON memberships (merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE UNIQUE INDEX memberships_one_owner ON memberships (club_id) WHERE role = 'owner';

-- A member's statement that a name-only entry is theirs, until an organiser decides.
CREATE TABLE membership_claims (
    claimant_id uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
    claimed_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON membership_claims (claimed_id);
CREATE INDEX ON membership_claims (club_id);

-- Only hashes are stored, so sharing a link again issues another token beside the earlier ones.
CREATE TABLE reply_links (
    token_hash bytea PRIMARY KEY,
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON reply_links (membership_id);
