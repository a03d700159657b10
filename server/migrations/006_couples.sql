-- Up Migration

-- An active link is two rows, one from each side, so the primary key allows one link a user.
CREATE TABLE partners (
  user_id bigint PRIMARY KEY REFERENCES users,
  partner_id bigint NOT NULL UNIQUE REFERENCES users,
  linked_at timestamptz NOT NULL,
  CHECK (user_id <> partner_id)
);
