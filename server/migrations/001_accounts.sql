-- Up Migration

-- A purged account stays as an anonymous row with status 'deleted', so that film totals and
-- other people's results remain whole.
CREATE TABLE users (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- NULL for a social sign-in whose provider did not verify the address.
  email text UNIQUE,
  handle text CHECK (handle ~ '^[A-Za-z0-9_]{3,20}$'),
  genres text[] NOT NULL DEFAULT '{}',
  photo_url text,
  banner_url text,
  pinned_take_id bigint,
  is_moderator boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'active'
    CHECK (status IN ('active', 'suspended', 'deletionPending', 'deleted')),
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_handle_key ON users (lower(handle));

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE tokens (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  user_id bigint NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON tokens (user_id);

CREATE TABLE blocks (
  blocker_id bigint NOT NULL REFERENCES users,
  blocked_id bigint NOT NULL REFERENCES users,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

-- The column names and their order are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
