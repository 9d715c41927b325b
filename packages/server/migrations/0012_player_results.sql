-- Each final game once per player, from that player's side. The slot XOR 1 is the partner, and
-- XOR 2 and 3 are the opponents.
CREATE VIEW player_results AS
SELECT
    p.membership_id,
    p.game_id,
    p.slot,
    p.rating_before,
    p.rating_delta,
    p.started_at,
    g.session_id,
    g.event,
    g.finished_at,
    CASE WHEN p.slot < 2 THEN g.score_a ELSE g.score_b END AS points_for,
    CASE WHEN p.slot < 2 THEN g.score_b ELSE g.score_a END AS points_against,
    g.membership_ids[partner] AS partner_id,
    ARRAY[g.membership_ids[first_opponent], g.membership_ids[second_opponent]] AS opponent_ids,
    (g.ratings_before[first_opponent] + g.ratings_before[second_opponent]
        - p.rating_before - g.ratings_before[partner])::float8 / 2 AS opponent_rating_gap
FROM game_players p
JOIN games g ON g.id = p.game_id
CROSS JOIN LATERAL (VALUES ((p.slot # 1) + 1, (p.slot # 2) + 1, (p.slot # 3) + 1))
    AS array_indexes (partner, first_opponent, second_opponent)
WHERE p.started_at IS NOT NULL;
