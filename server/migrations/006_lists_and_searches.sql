-- A list is read in this order, so a page costs the same however many records its reader has.
CREATE INDEX ON orchards (owner_user_id, created_at, id);
CREATE INDEX ON lots (created_by, created_at, id);
CREATE INDEX ON packing_houses (region_code, created_at, id);
CREATE INDEX ON shipments (admin_user_id, created_at, id);
CREATE INDEX ON holds (region_code, created_at, id);

CREATE INDEX ON users (role, region_code);
CREATE INDEX users_inactive ON users (lower(full_name), id) WHERE NOT active;
CREATE INDEX users_temporary ON users (lower(full_name), id) WHERE must_change_password;

-- Finds a name by any part of it. The extension comes with PostgreSQL and needs no superuser.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX users_by_words ON users USING gin ((full_name || ' ' || email) gin_trgm_ops)
  WITH (fastupdate = off);
CREATE INDEX orchards_by_words ON orchards USING gin (lower(name) gin_trgm_ops)
  WITH (fastupdate = off);
-- A common word is found sooner by reading the names in order.
CREATE INDEX orchards_by_name ON orchards (region_code, name, id) INCLUDE (gacc_reg_no)
  WHERE deleted_at IS NULL;
