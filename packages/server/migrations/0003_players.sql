CREATE TYPE player AS (
    membership_id uuid,
    user_id uuid,
    display_name text,
    gender gender,
    role member_role,
    avatar text,
    displayed_title_key text,
    pro_expires_at timestamptz
);

-- Memberships with the `player` value that responses show a person by.
CREATE VIEW membership_players AS
SELECT
    m.*,
    ROW(
        m.id, m.user_id, m.display_name, m.gender, m.role,
        u.avatar, u.displayed_title_key, u.pro_expires_at
    )::player AS player
FROM memberships m
LEFT JOIN users u ON u.id = m.user_id;

-- A club has the organiser tools until the latest expiry among its organisers who have chosen it.
CREATE VIEW club_entitlements AS
SELECT u.pro_club_id AS club_id, max(u.pro_expires_at) AS expires_at
FROM users u
JOIN memberships m ON m.club_id = u.pro_club_id AND m.user_id = u.id
WHERE m.is_current_member AND m.role IN ('owner', 'admin')
GROUP BY u.pro_club_id;
