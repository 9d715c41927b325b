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
        m.avatar, m.displayed_title_key, m.pro_expires_at
    )::player AS player
FROM memberships m;

-- An entry that loses its user keeps its name and gender, and gets NULL in the other copies.
-- FOR SHARE orders this read and a simultaneous change of the profile, so that neither is missed.
CREATE FUNCTION fill_membership_profile() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    profile users;
BEGIN
    SELECT * INTO profile FROM users WHERE id = NEW.user_id FOR SHARE;
    NEW.display_name := coalesce(profile.display_name, NEW.display_name);
    NEW.gender := coalesce(profile.gender, NEW.gender);
    NEW.avatar := profile.avatar;
    NEW.displayed_title_key := profile.displayed_title_key;
    NEW.pro_expires_at := profile.pro_expires_at;
    RETURN NEW;
END
$$;

CREATE TRIGGER fill_membership_profile BEFORE INSERT OR UPDATE OF user_id ON memberships
FOR EACH ROW EXECUTE FUNCTION fill_membership_profile();

CREATE FUNCTION refresh_membership_profiles() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE memberships
    SET display_name = coalesce(NEW.display_name, display_name), gender = NEW.gender,
        avatar = NEW.avatar, displayed_title_key = NEW.displayed_title_key,
        pro_expires_at = NEW.pro_expires_at
    WHERE user_id = NEW.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER refresh_membership_profiles AFTER UPDATE ON users
FOR EACH ROW WHEN (
    (OLD.display_name, OLD.gender, OLD.avatar, OLD.displayed_title_key, OLD.pro_expires_at)
    IS DISTINCT FROM
    (NEW.display_name, NEW.gender, NEW.avatar, NEW.displayed_title_key, NEW.pro_expires_at)
)
EXECUTE FUNCTION refresh_membership_profiles();

-- A club has the organiser tools until the latest expiry among its organisers who have chosen it.
CREATE VIEW club_entitlements AS
SELECT u.pro_club_id AS club_id, max(u.pro_expires_at) AS expires_at
FROM users u
JOIN memberships m ON m.club_id = u.pro_club_id AND m.user_id = u.id
WHERE m.is_current_member AND m.role IN ('owner', 'admin')
GROUP BY u.pro_club_id;
