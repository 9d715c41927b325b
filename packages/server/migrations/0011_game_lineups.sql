-- Copies of a game's `game_players` in slot order, so that the board reads one row per game.
ALTER TABLE games
    ADD COLUMN membership_ids uuid[] NOT NULL DEFAULT '{}',
    -- Set while the game is final.
    ADD COLUMN ratings_before integer[];

CREATE FUNCTION copy_game_lineups() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE games g SET (membership_ids, ratings_before) = (
        SELECT array_agg(membership_id ORDER BY slot),
               array_agg(rating_before ORDER BY slot) FILTER (WHERE rating_before IS NOT NULL)
        FROM game_players WHERE game_id = g.id
    )
    WHERE g.id = ANY (ARRAY(SELECT game_id FROM changed_players));
    RETURN NULL;
END
$$;

-- A trigger with a transition table takes only one event.
CREATE TRIGGER copy_inserted_lineups AFTER INSERT ON game_players
REFERENCING NEW TABLE AS changed_players
FOR EACH STATEMENT EXECUTE FUNCTION copy_game_lineups();

CREATE TRIGGER copy_updated_lineups AFTER UPDATE ON game_players
REFERENCING NEW TABLE AS changed_players
FOR EACH STATEMENT EXECUTE FUNCTION copy_game_lineups();
