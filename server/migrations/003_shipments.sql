CREATE TABLE packing_houses (
  id uuid PRIMARY KEY,
  admin_user_id uuid NOT NULL REFERENCES users,
  region_code text NOT NULL,
  name text NOT NULL,
  reg_no text NOT NULL,
  address_text text NOT NULL,
  contact_name text NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  accuracy_m double precision,
  location_source location_source NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id()
);
CREATE INDEX ON packing_houses (admin_user_id, changed_xid, id);
CREATE INDEX ON packing_houses (region_code, changed_xid, id);
CREATE TRIGGER changed BEFORE UPDATE ON packing_houses FOR EACH ROW EXECUTE FUNCTION mark_changed();

CREATE TABLE shipments (
  id uuid PRIMARY KEY,
  short_id text NOT NULL UNIQUE,
  packing_house_id uuid NOT NULL REFERENCES packing_houses,
  -- Always the packing house's admin.
  admin_user_id uuid NOT NULL REFERENCES users,
  region_code text NOT NULL,
  buyer_name text NOT NULL,
  buyer_country text NOT NULL,
  dest_port text NOT NULL,
  container_no text COLLATE "C" NOT NULL CHECK (container_no ~ '^[A-Z]{4}[0-9]{7}$'),
  seal_no text COLLATE "C" NOT NULL,
  planned_ship_date date NOT NULL,
  total_boxes integer NOT NULL CHECK (total_boxes BETWEEN 1 AND 20000),
  qc_status text NOT NULL DEFAULT 'draft'
    CHECK (qc_status IN ('draft', 'submitted', 'passed', 'failed', 'returned')),
  qc_reason text,
  qc_officer_id uuid REFERENCES users,
  qc_at timestamptz(3),
  -- Here and in shipment_lots, the frozen columns hold what the label shows, from the submit on.
  -- They are null while the shipment can be edited. A lot's code, date and commodity need no copy:
  -- they cannot change once it is in a shipment.
  frozen_house_name text,
  frozen_house_reg_no text,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  CHECK (qc_status <> 'failed' OR qc_reason IS NOT NULL),
  CHECK ((qc_status IN ('draft', 'returned')) = (frozen_house_name IS NULL))
);
CREATE INDEX ON shipments (packing_house_id);
CREATE INDEX ON shipments (qc_officer_id);
CREATE INDEX ON shipments (admin_user_id, changed_xid, id);
CREATE INDEX ON shipments (region_code, changed_xid, id);
CREATE INDEX ON shipments (region_code, created_at, id);
CREATE TRIGGER changed BEFORE UPDATE ON shipments FOR EACH ROW EXECUTE FUNCTION mark_changed();

CREATE TABLE shipment_lots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shipment_id uuid NOT NULL REFERENCES shipments,
  lot_id uuid NOT NULL REFERENCES lots,
  -- The lot's creator, who follows it here.
  grower_id uuid NOT NULL REFERENCES users,
  -- The lot's orchard, which never changes. With it, a scan finds holds without reading any lot.
  orchard_id uuid NOT NULL,
  position integer NOT NULL,
  boxes integer NOT NULL CHECK (boxes BETWEEN 1 AND 20000),
  net_weight_kg numeric(12, 3) NOT NULL CHECK (net_weight_kg > 0),
  frozen_orchard_name text,
  frozen_gacc_reg_no text,
  frozen_commodity_other text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  UNIQUE (shipment_id, lot_id)
);
CREATE INDEX ON shipment_lots (lot_id);
CREATE INDEX ON shipment_lots (grower_id, changed_xid, id);
CREATE TRIGGER changed BEFORE UPDATE ON shipment_lots FOR EACH ROW EXECUTE FUNCTION mark_changed();

-- The lots that are in a shipment now, as its labels show them.
CREATE VIEW shipment_lines AS
SELECT line.shipment_id, line.lot_id, line.position, line.boxes, line.net_weight_kg,
       lots.lot_code, lots.harvest_date, lots.orchard_id, orchards.commodity,
       coalesce(line.frozen_commodity_other, orchards.commodity_other) AS commodity_other,
       coalesce(line.frozen_orchard_name, orchards.name) AS orchard_name,
       coalesce(line.frozen_gacc_reg_no, orchards.gacc_reg_no) AS gacc_reg_no
FROM shipment_lots line
JOIN lots ON lots.id = line.lot_id
JOIN orchards ON orchards.id = lots.orchard_id
WHERE line.deleted_at IS NULL;

CREATE TABLE shipment_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  shipment_id uuid NOT NULL REFERENCES shipments,
  status text NOT NULL CHECK (status IN ('submitted', 'passed', 'failed', 'returned')),
  actor_id uuid NOT NULL REFERENCES users,
  -- A copy, because a decision keeps its officer's name after the account is erased.
  actor_name text NOT NULL,
  reason text,
  -- The findings that stood at a decision, each marked as seen by the officer or not.
  findings jsonb NOT NULL DEFAULT '[]',
  at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON shipment_events (shipment_id, id);
CREATE INDEX ON shipment_events (actor_id);

CREATE TABLE label_runs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shipment_id uuid NOT NULL REFERENCES shipments,
  -- Null for one label a lot.
  boxes_per_label integer CHECK (boxes_per_label > 0),
  first_number integer NOT NULL,
  label_count integer NOT NULL,
  verify_base_url text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (shipment_id, first_number)
);
CREATE UNIQUE INDEX ON label_runs (shipment_id, coalesce(boxes_per_label, 0));

CREATE TABLE labels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial text COLLATE "C" NOT NULL UNIQUE,
  shipment_id uuid NOT NULL,
  lot_id uuid NOT NULL,
  -- The nnnn of the serial. It also places the label in its run.
  number integer NOT NULL,
  box_from integer NOT NULL,
  box_to integer NOT NULL,
  net_weight_kg numeric(12, 3) NOT NULL CHECK (net_weight_kg > 0),
  FOREIGN KEY (shipment_id, lot_id) REFERENCES shipment_lots (shipment_id, lot_id),
  UNIQUE (shipment_id, number),
  CHECK (box_from BETWEEN 1 AND box_to)
);

CREATE TABLE holds (
  id uuid PRIMARY KEY,
  target_kind text NOT NULL CHECK (target_kind IN ('orchard', 'packing_house', 'lot', 'shipment')),
  target_id uuid NOT NULL,
  target_name text NOT NULL,
  target_owner_id uuid NOT NULL REFERENCES users,
  region_code text NOT NULL,
  reason text NOT NULL,
  placed_by uuid NOT NULL REFERENCES users,
  lifted_by uuid REFERENCES users,
  lifted_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  CHECK ((lifted_by IS NULL) = (lifted_at IS NULL))
);
CREATE UNIQUE INDEX holds_one_standing ON holds (target_id) WHERE lifted_at IS NULL;
CREATE INDEX ON holds (target_owner_id, changed_xid, id);
CREATE INDEX ON holds (region_code, changed_xid, id);
CREATE INDEX ON holds (placed_by);
CREATE INDEX ON holds (lifted_by);
CREATE TRIGGER changed BEFORE UPDATE ON holds FOR EACH ROW EXECUTE FUNCTION mark_changed();
