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
    -- When the organiser made the edit, which decides the last write.
    edited_at timestamptz,
    PRIMARY KEY (session_id, membership_id)
);
CREATE INDEX ON payments (membership_id);

CREATE TABLE monthly_dues (
    club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    -- The first day of the month, in the club's time zone.
    month date NOT NULL,
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    amount integer NOT NULL CHECK (amount BETWEEN 0 AND 100000),
    -- NULL while unpaid.
    paid_at timestamptz,
    PRIMARY KEY (membership_id, month)
);
CREATE INDEX ON monthly_dues (club_id, month);
