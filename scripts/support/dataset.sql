-- Generated data for load scripts. Variables: club_count, focus_member_count, focus_session_count.
-- Every club has 40 members and an upcoming session 0 with 20 attendees for 20 places. Club 0, the
-- focus club, has its own size and a history of 24 games an evening; the others have three past
-- evenings of one round. Ids are the MD5 of a readable key, which dataset.ts computes too.

SET synchronous_commit = off;
-- The generated rows are consistent, and skipping the foreign-key triggers loads them much faster.
SET session_replication_role = replica;

CREATE TEMPORARY VIEW club_sizes AS
SELECT
    c,
    CASE WHEN c = 0 THEN :focus_member_count ELSE 40 END AS member_count,
    CASE WHEN c = 0 THEN :focus_session_count ELSE 3 END AS past_session_count,
    CASE WHEN c = 0 THEN 8 ELSE 1 END AS round_count
FROM generate_series(0, :club_count - 1) AS c;

INSERT INTO clubs (id, name, invite_code, is_public, latitude, longitude, prefecture, created_at)
SELECT
    md5('club ' || c)::uuid, 'クラブ ' || c, translate(lpad(c::text, 8, '0'), '01', 'AB'), c % 5 = 0,
    35.66 + (c * 37 % 400 - 200 * sign(c)) / 100.0, 139.70 + (c * 91 % 599 - 300 * sign(c)) / 100.0,
    'tokyo', now()
FROM club_sizes;

INSERT INTO users (
    id, email, display_name, gender, avatar, language, notify_by_email, pro_expires_at, pro_club_id, created_at
)
SELECT
    md5('user ' || c || ' ' || m)::uuid, 'user-' || c || '-' || m || '@example.com', '山田 太郎 ' || m,
    (ARRAY['male', 'female'])[m % 2 + 1]::gender,
    'bob darkBrown fair tealJersey headband', 'ja', false,
    CASE WHEN m = 0 AND c % 10 = 0 THEN now() + interval '1 year' END,
    CASE WHEN m = 0 AND c % 10 = 0 THEN md5('club ' || c)::uuid END, now()
FROM club_sizes, generate_series(0, member_count - 1) AS m;

INSERT INTO auth_tokens (token_hash, user_id, push_token, expires_at)
SELECT sha256(convert_to(email, 'UTF8')), id, id::text, now() + interval '365 days' FROM users;

-- These two fill the copied columns, so they run despite the replication role.
ALTER TABLE memberships ENABLE ALWAYS TRIGGER fill_membership_profile;
ALTER TABLE game_players ENABLE ALWAYS TRIGGER copy_inserted_lineups;

INSERT INTO memberships (id, club_id, user_id, display_name, gender, role, starting_rating, rating, joined_at)
SELECT
    md5('member ' || c || ' ' || m)::uuid, md5('club ' || c)::uuid, md5('user ' || c || ' ' || m)::uuid,
    '山田 太郎 ' || m, (ARRAY['male', 'female'])[m % 2 + 1]::gender,
    CASE WHEN m = 0 THEN 'owner' ELSE 'member' END::member_role,
    1300 + m * 53 % 500, 1300 + m * 53 % 500, now() - interval '3 years'
FROM club_sizes, generate_series(0, member_count - 1) AS m;

CREATE TEMPORARY TABLE evenings AS
SELECT
    c, s, member_count, round_count, md5('session ' || c || ' ' || s)::uuid AS session_id,
    date_trunc('day', now(), 'Asia/Tokyo') + interval '19 hours' + interval '1 day'
        * CASE WHEN s = 0 THEN 5 ELSE -ceil(s * least(7, 1092.0 / past_session_count)) END AS starts_at
FROM club_sizes, generate_series(0, past_session_count) AS s;

INSERT INTO club_sessions (id, club_id, starts_at, ends_at, venue, court_count, capacity, fee, status, created_at)
SELECT
    session_id, md5('club ' || c)::uuid, starts_at, starts_at + interval '2 hours', '中央体育館', 3, 20, 600,
    CASE WHEN s = 0 THEN 'open' ELSE 'closed' END::session_status, now()
FROM evenings;

-- The owner attends every evening, and the other 19 places rotate through the roster.
CREATE TEMPORARY TABLE attendees AS
SELECT
    e.*, a,
    md5('member ' || c || ' ' || CASE WHEN a = 0 THEN 0 ELSE (s * 7 + a - 1) % (member_count - 1) + 1 END)::uuid AS membership_id
FROM evenings e, generate_series(0, 19) AS a;

INSERT INTO replies (session_id, membership_id, state, edited_at)
SELECT session_id, membership_id, 'attending', now() - interval '1 day' FROM attendees;

INSERT INTO payments (session_id, membership_id, amount, paid_at, method)
SELECT session_id, membership_id, 600, paid.at, CASE WHEN paid.at IS NOT NULL THEN 'cash'::payment_method END
FROM attendees, LATERAL (SELECT CASE WHEN s > 2 OR a > 3 THEN starts_at END AS at) AS paid
WHERE s > 0;

INSERT INTO rounds (id, session_id, number, court_count, started_at)
SELECT md5(session_id || ' ' || r)::uuid, session_id, r, 3, starts_at + r * interval '14 minutes'
FROM evenings, generate_series(1, round_count) AS r
WHERE s > 0;

INSERT INTO games (
    id, session_id, round_id, court_number, status, event, started_at, score_a, score_b, finished_at, score_edited_at
)
SELECT
    md5(id || ' ' || court)::uuid, session_id, id, court, 'final', 'XD', started_at,
    CASE WHEN (number + court) % 2 = 0 THEN 21 ELSE 17 END, CASE WHEN (number + court) % 2 = 0 THEN 15 ELSE 21 END,
    started_at + interval '12 minutes', started_at + interval '12 minutes'
FROM rounds, generate_series(1, 3) AS court;

INSERT INTO game_players (game_id, slot, membership_id, rating_before, k_factor, rating_delta, started_at, is_win)
SELECT g.id, slot, p.membership_id, 1500, 32, CASE WHEN is_win THEN 1 ELSE -1 END, g.started_at, is_win
FROM games g
JOIN rounds r ON r.id = g.round_id
CROSS JOIN generate_series(0, 3) AS slot
CROSS JOIN LATERAL (SELECT (slot < 2) = (g.score_a > g.score_b) AS is_win) AS outcome
JOIN attendees p ON p.session_id = g.session_id AND p.a = ((r.number - 1) * 13 + (g.court_number - 1) * 4 + slot) % 20;

INSERT INTO event_records (membership_id, event, game_count, win_count)
SELECT membership_id, 'XD', count(*), count(*) FILTER (WHERE is_win) FROM game_players GROUP BY membership_id;

UPDATE memberships m SET rating = starting_rating + total.delta, games_played = total.game_count
FROM (
    SELECT membership_id, sum(rating_delta) AS delta, count(*) AS game_count FROM game_players GROUP BY membership_id
) AS total
WHERE m.id = total.membership_id;

-- A table that is analysed while empty gets cached sequential scans, which turn quadratic as the
-- load fills it. Only the outbox is normally empty in production too.
VACUUM ANALYZE
    clubs, users, auth_tokens, memberships, club_sessions, replies, payments, rounds, games,
    game_players, event_records, outbox;
