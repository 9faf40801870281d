/**
 * `doc` is a record as the user sees it: the server's JSON with their unsent changes laid over it.
 * The other columns are derived from it, for sorting and searching.
 */
const RECORD = `id TEXT PRIMARY KEY, doc TEXT NOT NULL, sync_state TEXT NOT NULL DEFAULT 'synced'`;

/** Applied in order, each once. A released migration never changes; add another. */
export const MIGRATIONS = [
  `
  CREATE TABLE orchards (
    ${RECORD},
    name TEXT COLLATE NOCASE AS (doc ->> 'name') STORED,
    gacc_reg_no TEXT AS (doc ->> 'gaccRegNo') STORED
  );
  CREATE INDEX orchards_by_name ON orchards (name, gacc_reg_no);
  CREATE INDEX orchards_by_gacc ON orchards (gacc_reg_no);

  CREATE TABLE packing_houses (
    ${RECORD},
    name TEXT COLLATE NOCASE AS (doc ->> 'name') STORED,
    reg_no TEXT AS (doc ->> 'regNo') STORED
  );

  CREATE TABLE lots (
    ${RECORD},
    orchard_id TEXT AS (doc ->> 'orchardId') STORED,
    harvest_date TEXT AS (doc ->> 'harvestDate') STORED,
    created_at TEXT AS (doc ->> 'createdAt') STORED,
    est_weight_kg REAL AS (doc ->> 'estWeightKg') STORED,
    search TEXT AS (
      (doc ->> 'lotCode') || ' ' || (doc ->> 'orchardName') || ' ' || (doc ->> 'gaccRegNo')
    ) STORED
  );
  CREATE INDEX lots_by_date ON lots (harvest_date, created_at, est_weight_kg, search);
  CREATE INDEX lots_by_orchard ON lots (orchard_id, harvest_date, created_at);

  CREATE TABLE photos (
    ${RECORD},
    lot_id TEXT AS (doc ->> 'lotId') STORED
  );
  CREATE INDEX photos_by_lot ON photos (lot_id);

  CREATE TABLE shipments (
    ${RECORD},
    packing_house_id TEXT AS (doc ->> 'packingHouseId') STORED,
    qc_status TEXT AS (doc ->> 'qcStatus') STORED,
    created_at TEXT AS (doc ->> 'createdAt') STORED,
    search TEXT AS (
      (doc ->> 'containerNo') || ' ' || (doc ->> 'buyerName') || ' ' || (doc ->> 'destPort') || ' '
        || (doc ->> 'packingHouseName') || ' ' || (doc ->> 'sealNo')
    ) STORED
  );
  CREATE INDEX shipments_by_date ON shipments (created_at, qc_status, search);
  CREATE INDEX shipments_by_status ON shipments (qc_status, created_at, search);
  CREATE INDEX shipments_by_house ON shipments (packing_house_id);

  CREATE TABLE deliveries (
    ${RECORD},
    lot_id TEXT AS (doc ->> 'lotId') STORED,
    shipment_id TEXT AS (doc ->> 'shipmentId') STORED,
    qc_status TEXT AS (doc ->> 'qcStatus') STORED,
    ship_date TEXT AS (doc ->> 'plannedShipDate') STORED
  );
  CREATE INDEX deliveries_by_lot ON deliveries (lot_id);
  CREATE INDEX deliveries_by_status ON deliveries (qc_status, shipment_id);
  CREATE INDEX deliveries_by_date ON deliveries (ship_date);

  CREATE TABLE holds (
    ${RECORD},
    target_id TEXT AS (doc ->> 'targetId') STORED,
    lifted_at TEXT AS (doc ->> 'liftedAt') STORED
  );
  CREATE INDEX holds_by_target ON holds (target_id);

  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    entry TEXT NOT NULL,
    record_id TEXT AS (entry ->> 'recordId') STORED,
    has_failed INTEGER AS (entry -> 'failure' IS NOT NULL) STORED
  );
  CREATE INDEX outbox_by_state ON outbox (has_failed, record_id);
  CREATE INDEX outbox_by_record ON outbox (record_id);

  -- The server's copy of each record that has entries in the outbox; null if it has none.
  CREATE TABLE server_copies (id TEXT PRIMARY KEY, doc TEXT);

  -- The photos taken on this phone, whose files are in its documents folder.
  CREATE TABLE uploads (
    photo_id TEXT PRIMARY KEY,
    lot_id TEXT NOT NULL,
    stamp TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'uploading', 'done', 'failed')),
    failures INTEGER NOT NULL DEFAULT 0,
    -- When to try next or, once it is done, when it was.
    due_at INTEGER NOT NULL DEFAULT 0,
    failure TEXT
  );
  CREATE INDEX uploads_by_state ON uploads (state, due_at);

  CREATE INDEX uploads_by_lot ON uploads (lot_id);

  -- A file cannot be removed in a transaction, so it waits here until its row is gone for sure.
  CREATE TABLE spent_files (photo_id TEXT NOT NULL);
  CREATE TRIGGER spend_file AFTER DELETE ON uploads BEGIN
    INSERT INTO spent_files VALUES (old.photo_id);
  END;

  -- All that is still to be sent. A photo is its outbox entry first, and then its bytes.
  CREATE VIEW queue AS
    SELECT seq, seq AS place, record_id, has_failed FROM outbox
    UNION ALL
    SELECT NULL, rowid, photo_id, state = 'failed' FROM uploads
    WHERE state IN ('queued', 'uploading', 'failed')
      AND photo_id NOT IN (SELECT record_id FROM outbox);

  CREATE TABLE pull_state (only_row INTEGER PRIMARY KEY CHECK (only_row = 1), state TEXT NOT NULL);

  -- These three are for a server that has been restored from a backup.
  CREATE TABLE receipts (id TEXT PRIMARY KEY, version INTEGER NOT NULL);
  CREATE TABLE sent_deletions (
    record_id TEXT PRIMARY KEY,
    step TEXT NOT NULL,
    sent_at INTEGER NOT NULL
  );
  CREATE INDEX sent_deletions_by_age ON sent_deletions (sent_at);
  CREATE TABLE before_restore (id TEXT PRIMARY KEY, kind TEXT NOT NULL, doc TEXT NOT NULL)
  `,
];
