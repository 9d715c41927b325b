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
    -- Each is a serialised `TitleProgress`: over all games, and over all but the recent ones.
    progress jsonb NOT NULL,
    checkpoint jsonb NOT NULL
);

-- A member's totals over their final games in each event, kept by the trigger below.
CREATE TABLE event_records (
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    event game_event NOT NULL,
    game_count integer NOT NULL,
    win_count integer NOT NULL,
    PRIMARY KEY (membership_id, event)
);

-- Subtracts the old result and adds the new one, which covers a score, an edit, a void and a merge.
CREATE FUNCTION update_event_records() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO event_records AS stored (membership_id, event, game_count, win_count)
    SELECT change.membership_id, g.event, sum(change.sign), sum(change.sign * change.is_win::int)
    FROM games g,
        (VALUES (OLD.membership_id, OLD.is_win, -1), (NEW.membership_id, NEW.is_win, 1))
            AS change (membership_id, is_win, sign)
    WHERE g.id = NEW.game_id AND change.is_win IS NOT NULL
    GROUP BY change.membership_id, g.event
    ON CONFLICT (membership_id, event) DO UPDATE
    SET game_count = stored.game_count + excluded.game_count,
        win_count = stored.win_count + excluded.win_count;
    RETURN NULL;
END
$$;

CREATE TRIGGER update_event_records AFTER UPDATE OF membership_id, is_win ON game_players
FOR EACH ROW WHEN (OLD.is_win IS NOT NULL OR NEW.is_win IS NOT NULL)
EXECUTE FUNCTION update_event_records();

CREATE TABLE monthly_goals (
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    -- The first day of the month, in the club's time zone.
    month date NOT NULL,
    metric goal_metric NOT NULL,
    target integer NOT NULL CHECK (target > 0),
    PRIMARY KEY (membership_id, month)
);
