CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null once the person's data has been erased.
  email text CONSTRAINT users_email_unique UNIQUE,
  full_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('operator', 'packhouse_admin', 'officer', 'sysadmin')),
  region_code text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  password_hash text NOT NULL,
  must_change_password boolean NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (email IS NOT NULL OR NOT active)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE tokens (
  hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('access', 'refresh', 'console')),
  -- The refresh token that was exchanged for this one.
  parent_hash bytea,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON tokens (session_id);
CREATE INDEX ON tokens (expires_at);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'done')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  completed_at timestamptz(3),
  CHECK ((status = 'done') = (completed_at IS NOT NULL))
);
CREATE INDEX ON deletion_requests (user_id);
CREATE UNIQUE INDEX deletion_requests_one_open ON deletion_requests (user_id) WHERE status = 'open';

CREATE TABLE audit_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  at timestamptz(3) NOT NULL DEFAULT now(),
  -- Null for a command run in a terminal.
  actor_id uuid REFERENCES users,
  action text NOT NULL,
  record_table text NOT NULL,
  record_id uuid NOT NULL,
  -- { "field": [from, to] }
  changes jsonb NOT NULL,
  -- A write commits with its audit row, so the row is also the proof that a key has been used.
  idempotency_key text,
  request_digest bytea,
  CONSTRAINT audit_log_key_unique UNIQUE (actor_id, idempotency_key)
);
CREATE INDEX ON audit_log (record_id, id);
