-- Up Migration

CREATE TABLE deletion_requests (
  user_id bigint PRIMARY KEY REFERENCES users,
  requested_at timestamptz NOT NULL,
  purge_at timestamptz NOT NULL,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'done'))
);
CREATE INDEX ON deletion_requests (purge_at) WHERE state = 'pending';
