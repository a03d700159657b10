-- Up Migration

CREATE TABLE entitlements (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  product_id text NOT NULL CHECK (product_id IN ('premium', 'couple')),
  -- The billing vendor's id of the purchase; NULL for an operator's grant.
  transaction_id text UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON entitlements (user_id);
