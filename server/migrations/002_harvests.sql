-- Each table that phones sync remembers the transaction that last changed a row.
-- `SET changed_xid = DEFAULT` sends a row to the phones again without changing it.
CREATE FUNCTION mark_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.changed_xid := pg_current_xact_id();
  RETURN NEW;
END $$;

-- One row for each time that PostgreSQL was started on this data. A phone's cursor names its epoch,
-- so a cursor that goes beyond these rows has seen changes that a restore took away.
CREATE TABLE feed_epoch (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  fingerprint text NOT NULL,
  started_at timestamptz NOT NULL,
  -- The first transaction after the epoch. Null for the present one.
  end_xid xid8
);

CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);
CREATE DOMAIN location_source AS text CHECK (VALUE IN ('gps', 'manual'));

CREATE TABLE orchards (
  id uuid PRIMARY KEY,
  owner_user_id uuid NOT NULL REFERENCES users,
  region_code text NOT NULL,
  short_id text NOT NULL,
  name text NOT NULL,
  gacc_reg_no text COLLATE "C" NOT NULL,
  commodity text NOT NULL CHECK (commodity IN ('durian', 'mangosteen', 'salak', 'banana', 'other')),
  commodity_other text,
  area_ha numeric(8, 2) NOT NULL CHECK (area_ha > 0 AND area_ha <= 10000),
  owner_name text NOT NULL,
  owner_id_no text NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  accuracy_m double precision,
  location_source location_source NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  -- A deleted orchard keeps its short id, so that no lot code can come round again.
  UNIQUE (region_code, short_id),
  CHECK ((commodity = 'other') = (commodity_other IS NOT NULL))
);
CREATE UNIQUE INDEX orchards_gacc_unique ON orchards (gacc_reg_no) WHERE deleted_at IS NULL;
CREATE INDEX ON orchards (owner_user_id, changed_xid, id);
CREATE INDEX ON orchards (region_code, changed_xid, id);
CREATE INDEX ON orchards (region_code, created_at, id);
CREATE TRIGGER changed BEFORE UPDATE ON orchards FOR EACH ROW EXECUTE FUNCTION mark_changed();

-- Kept apart from the lots so that a number is not reused after a deletion or a change of date.
CREATE TABLE lot_sequences (
  orchard_id uuid NOT NULL REFERENCES orchards,
  harvest_date date NOT NULL,
  last_sequence integer NOT NULL DEFAULT 1,
  PRIMARY KEY (orchard_id, harvest_date)
);

CREATE TABLE lots (
  id uuid PRIMARY KEY,
  orchard_id uuid NOT NULL REFERENCES orchards,
  -- Always the orchard's owner.
  created_by uuid NOT NULL REFERENCES users,
  region_code text NOT NULL,
  lot_code text COLLATE "C" NOT NULL UNIQUE,
  harvest_date date NOT NULL,
  est_weight_kg numeric(12, 3) NOT NULL CHECK (est_weight_kg > 0),
  claimed_kg numeric(18, 3) NOT NULL DEFAULT 0,
  -- The estimate when a shipment first claimed the lot.
  est_at_first_claim_kg numeric(12, 3),
  notes text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id()
);
CREATE INDEX ON lots (orchard_id, harvest_date);
CREATE INDEX ON lots (created_by, changed_xid, id);
CREATE INDEX ON lots (region_code, changed_xid, id);
CREATE INDEX ON lots (region_code, created_at, id);
CREATE TRIGGER changed BEFORE UPDATE ON lots FOR EACH ROW EXECUTE FUNCTION mark_changed();

-- A row without a storage key is an announced photo; if it is also deleted, it was withdrawn.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  lot_id uuid NOT NULL REFERENCES lots,
  created_by uuid NOT NULL REFERENCES users,
  region_code text NOT NULL,
  storage_key text COLLATE "C",
  -- ISO 8601 text, because timestamptz would drop the offset that the banner shows.
  taken_at text,
  lat latitude,
  lng longitude,
  accuracy_m double precision,
  mocked boolean,
  stamped_code text,
  size_bytes integer CHECK (size_bytes BETWEEN 1 AND 300000),
  -- Of the decoded pixels, so that editing a file's metadata does not make it a new image.
  image_digest bytea,
  uploaded_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  CHECK (
    num_nulls(storage_key, taken_at, lat, lng, accuracy_m, mocked, stamped_code, size_bytes,
              image_digest, uploaded_at) IN (0, 10)
  )
);
CREATE INDEX ON photos (lot_id);
-- Finds one other lot with an image in a single step, however often the image was used.
CREATE INDEX ON photos (image_digest, region_code, lot_id) WHERE deleted_at IS NULL;
CREATE INDEX ON photos (created_by, changed_xid, id);
CREATE INDEX ON photos (region_code, changed_xid, id);
CREATE TRIGGER changed BEFORE UPDATE ON photos FOR EACH ROW EXECUTE FUNCTION mark_changed();

CREATE TABLE photo_files (
  storage_key text COLLATE "C" PRIMARY KEY,
  bytes bytea NOT NULL
);
-- A JPEG does not compress any further.
ALTER TABLE photo_files ALTER bytes SET STORAGE EXTERNAL;
