-- Up Migration

-- A user's account at an OpenID Connect provider. Unlike its address, the subject never changes.
CREATE TABLE identities (
  issuer text NOT NULL,
  subject text NOT NULL,
  user_id bigint NOT NULL REFERENCES users,
  PRIMARY KEY (issuer, subject)
);
CREATE INDEX ON identities (user_id);

CREATE TABLE sign_in_nonces (
  nonce_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
