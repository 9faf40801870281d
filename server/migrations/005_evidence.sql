-- The findings that stood at a decision, each marked as seen by the officer or not.
ALTER TABLE shipment_events ADD findings jsonb NOT NULL DEFAULT '[]';

-- A seal or GACC number without its separators, so that SL-0042 and SL 0042 are one number.
CREATE FUNCTION bare(code text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT translate(code, ' ./-', '') $$;

CREATE INDEX ON orchards (bare(gacc_reg_no));
CREATE INDEX ON shipment_lots (bare(frozen_gacc_reg_no));
CREATE INDEX ON shipments (bare(seal_no), region_code, created_at);
CREATE INDEX ON shipments (container_no);
CREATE INDEX ON holds (target_id);

-- Finds one other lot with an image in a single step, however often the image was used.
DROP INDEX photos_image_digest_idx;
CREATE INDEX ON photos (image_digest, region_code, lot_id) WHERE deleted_at IS NULL;
