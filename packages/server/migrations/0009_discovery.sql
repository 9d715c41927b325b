-- A visitor reads only the sessions they applied to, not those they answered as a former member.
ALTER TABLE replies ADD COLUMN is_application boolean NOT NULL DEFAULT false;

-- Clubs whose listings a user no longer wants to see.
CREATE TABLE club_blocks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, club_id)
);
CREATE INDEX ON club_blocks (club_id);

-- Users from whom a club takes no applications.
CREATE TABLE applicant_blocks (
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (club_id, user_id)
);
CREATE INDEX ON applicant_blocks (user_id);

CREATE TYPE report_reason AS ENUM ('spam', 'inappropriate', 'misleading', 'other');

CREATE TABLE listing_reports (
    session_id uuid NOT NULL REFERENCES club_sessions ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason report_reason NOT NULL,
    comment text NOT NULL,
    -- The listing's public text when it was reported; the organiser may edit it afterwards.
    club_name text NOT NULL,
    venue text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (session_id, reporter_id)
);
CREATE INDEX ON listing_reports (reporter_id);
CREATE INDEX ON listing_reports (created_at);

-- Whether a club's sessions are offered to a user. Searching and applying share this rule.
CREATE FUNCTION is_club_listed_for(club clubs, viewer_id uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN club.is_public
    AND NOT club.is_unlisted
    AND NOT EXISTS (SELECT FROM club_blocks WHERE user_id = viewer_id AND club_id = club.id)
    AND NOT EXISTS (SELECT FROM applicant_blocks WHERE club_id = club.id AND user_id = viewer_id);
