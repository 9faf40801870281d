-- A seal or GACC number without its separators, so that SL-0042 and SL 0042 are one number.
CREATE FUNCTION bare(code text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT translate(code, ' ./-', '') $$;

CREATE INDEX ON orchards (bare(gacc_reg_no));
CREATE INDEX ON shipment_lots (bare(frozen_gacc_reg_no));
CREATE INDEX ON shipments (bare(seal_no), region_code, created_at);
CREATE INDEX ON shipments (container_no);
CREATE INDEX ON holds (target_id);
