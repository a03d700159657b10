-- Up Migration

-- An active link is two rows, one from each side, so the primary key allows one link a user.
CREATE TABLE partners (
  user_id bigint PRIMARY KEY REFERENCES users,
  partner_id bigint NOT NULL UNIQUE REFERENCES users,
  linked_at timestamptz NOT NULL,
  CHECK (user_id <> partner_id)
);

-- A pending link. Linking deletes the row, so a code works once.
CREATE TABLE couple_codes (
  user_id bigint PRIMARY KEY REFERENCES users,
  code text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
