-- Up Migration

-- A row is committed together with what its request created.
CREATE TABLE idempotency_keys (
  user_id bigint NOT NULL REFERENCES users,
  key uuid NOT NULL,
  -- The SHA-256 of the request's path and body.
  fingerprint bytea NOT NULL,
  -- NULL only inside the transaction that inserts the row.
  result json,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
