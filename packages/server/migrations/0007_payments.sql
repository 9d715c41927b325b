CREATE TYPE payment_method AS ENUM ('cash', 'paypay');

CREATE TABLE payments (
    session_id uuid NOT NULL REFERENCES club_sessions ON DELETE CASCADE,
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    amount integer NOT NULL CHECK (amount BETWEEN 0 AND 100000),
    -- An amount set by hand does not follow the session's fee.
    is_custom_amount boolean NOT NULL DEFAULT false,
    -- NULL while unpaid.
    paid_at timestamptz,
    method payment_method,
    -- When an organiser made each edit. The last write wins for status and amount separately.
    status_edited_at timestamptz,
    amount_edited_at timestamptz,
    PRIMARY KEY (session_id, membership_id)
);
CREATE INDEX ON payments (membership_id);
CREATE INDEX ON payments (membership_id) WHERE paid_at IS NULL AND amount > 0;

CREATE TABLE monthly_dues (
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    -- The first day of the month, in the club's time zone.
    month date NOT NULL,
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    amount integer NOT NULL CHECK (amount BETWEEN 0 AND 100000),
    -- NULL while unpaid.
    paid_at timestamptz,
    method payment_method,
    PRIMARY KEY (membership_id, month)
);
CREATE INDEX ON monthly_dues (club_id, month);

-- The latest payment reminder of each member.
CREATE TABLE payment_reminders (
    membership_id uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
    sent_at timestamptz NOT NULL
);

-- Whether monthly dues replace the members' fees for a session that starts at `starts_at`: its
-- month has dues, or is still to get them. Fees therefore resume when a PRO lapse stops the dues.
CREATE FUNCTION is_covered_by_dues(club clubs, starts_at timestamptz) RETURNS boolean
LANGUAGE sql STABLE AS $$
    SELECT EXISTS (SELECT FROM monthly_dues WHERE club_id = club.id AND month = month_start)
        OR (
            club.monthly_due_amount > 0
            AND NOT EXISTS (SELECT FROM monthly_dues WHERE club_id = club.id AND month > month_start)
            AND EXISTS (
                SELECT FROM club_entitlements
                WHERE club_id = club.id AND expires_at > month_start AT TIME ZONE club.time_zone
            )
        )
    FROM date_trunc('month', starts_at AT TIME ZONE club.time_zone) AS month_start
$$;

-- The standard fee of each session for each roster entry of its club. Select by both ids.
CREATE VIEW session_fees AS
SELECT
    s.id AS session_id,
    m.id AS membership_id,
    CASE
        WHEN m.role = 'visitor' THEN coalesce(s.visitor_fee, s.fee)
        WHEN NOT c.dues_replace_fees THEN s.fee
        WHEN is_covered_by_dues(c, s.starts_at) THEN 0
        ELSE s.fee
    END AS amount
FROM club_sessions s
JOIN clubs c ON c.id = s.club_id
-- With `=`, the planner may reach the session or the entry by scanning all of the club's.
JOIN memberships m ON m.club_id IS NOT DISTINCT FROM s.club_id;

CREATE VIEW billable_attendees AS
SELECT r.session_id, r.membership_id
FROM replies r
JOIN club_sessions s ON s.id = r.session_id
WHERE r.state = 'attending' AND s.status <> 'cancelled';

-- What a session's fee panel lists: every paid row, and every attendee with or without a row.
CREATE VIEW session_charges AS
SELECT p.session_id, p.membership_id, p.amount, p.paid_at, p.method
FROM payments p
WHERE p.paid_at IS NOT NULL OR EXISTS (
    SELECT FROM billable_attendees a
    WHERE a.session_id = p.session_id AND a.membership_id = p.membership_id
)
UNION ALL
-- The fee is a subquery, since the planner would drive a join from the club's whole roster.
SELECT a.session_id, a.membership_id, (
    SELECT amount FROM session_fees WHERE session_id = a.session_id AND membership_id = a.membership_id
), NULL, NULL
FROM billable_attendees a
WHERE NOT EXISTS (
    SELECT FROM payments p WHERE p.session_id = a.session_id AND p.membership_id = a.membership_id
);

-- What each person in arrears owes: the unpaid fees of closed sessions, and unpaid dues.
CREATE VIEW balances AS
SELECT m.id AS membership_id, total.*
FROM memberships m
JOIN clubs c ON c.id = m.club_id
CROSS JOIN LATERAL (
    SELECT
        sum(amount) AS total_amount,
        jsonb_agg(
            jsonb_build_object('sessionId', session_id, 'date', date, 'amount', amount)
            ORDER BY date, session_id
        ) AS items
    FROM (
        SELECT p.session_id, (s.starts_at AT TIME ZONE c.time_zone)::date AS date, p.amount
        FROM payments p
        JOIN billable_attendees USING (session_id, membership_id)
        JOIN club_sessions s ON s.id = p.session_id
        WHERE p.membership_id = m.id AND p.paid_at IS NULL AND p.amount > 0 AND s.status = 'closed'
        UNION ALL
        SELECT NULL, month, amount FROM monthly_dues WHERE membership_id = m.id AND paid_at IS NULL
    ) AS debts
) AS total
WHERE total.total_amount > 0;
