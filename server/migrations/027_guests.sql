-- Up Migration

ALTER TABLE users
  ADD COLUMN is_guest boolean NOT NULL DEFAULT false,
  -- Shown in place of a handle. The account of a guest who signs up has it until it has a handle.
  ADD COLUMN guest_name text,
  ADD CHECK (handle IS NULL OR (NOT is_guest AND guest_name IS NULL));
CREATE INDEX ON users (created_at) WHERE is_guest AND status = 'active';
