CREATE INDEX ON users (lower(full_name), id) WHERE email IS NOT NULL;
CREATE INDEX users_sysadmins ON users (id) WHERE role = 'sysadmin' AND active;
CREATE INDEX ON deletion_requests (status, created_at, id);

CREATE INDEX ON audit_log (at, id);
CREATE INDEX ON audit_log (actor_id, at, id);

-- The codes that an edit replaced, by which the audit trail still finds the record.
CREATE FUNCTION former_codes(changes jsonb) RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
  SELECT array_remove(ARRAY[changes #>> '{lotCode,0}', changes #>> '{gaccRegNo,0}',
                            changes #>> '{containerNo,0}', changes #>> '{regNo,0}'], NULL)
$$;
CREATE INDEX audit_log_former_codes ON audit_log USING gin (former_codes(changes))
  WHERE action = 'edit';
CREATE INDEX packing_houses_by_reg_no ON packing_houses (reg_no);

-- An import from its upload to its result. See src/import/job.ts.
CREATE TABLE imports (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('users', 'orchards')),
  state text NOT NULL DEFAULT 'previewed' CHECK (state IN ('previewed', 'running', 'done')),
  -- The sealed columns are encrypted with a key that only the uploader's cookie yields.
  key_id bytea NOT NULL,
  sealed_file bytea,
  sealed_report bytea NOT NULL,
  sealed_passwords bytea,
  renew_passwords boolean NOT NULL DEFAULT false,
  -- Counts the runs, so that a run that was given up for dead cannot commit.
  attempt integer NOT NULL DEFAULT 0,
  rows_done integer NOT NULL DEFAULT 0,
  failed boolean NOT NULL DEFAULT false,
  touched_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON imports (user_id);
ALTER TABLE imports ALTER sealed_file SET STORAGE EXTERNAL;
