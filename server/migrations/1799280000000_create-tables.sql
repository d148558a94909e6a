-- One row for each purchase code.
CREATE TABLE buyers (
  code_hash bytea PRIMARY KEY,
  customer_id text NOT NULL UNIQUE,
  -- What the payment processor last said about this customer, and when to ask it again.
  account jsonb NOT NULL,
  stale_at timestamptz NOT NULL
);

-- The columns are those that rate-limiter-flexible expects, in its order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
