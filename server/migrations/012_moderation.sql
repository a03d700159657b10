-- Up Migration

CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  reporter_id bigint NOT NULL REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('take', 'message', 'user')),
  -- No foreign key: a report outlives a deleted take, so deleting it evades no suspension.
  target_id bigint NOT NULL,
  -- The take's author, the message's sender, or the user.
  reported_user_id bigint NOT NULL REFERENCES users,
  reason text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz NOT NULL,
  CHECK (reporter_id <> reported_user_id)
);
-- Takes and messages never change, so a person reports each once and cannot undo a dismissal.
-- A user can be reported again after a decision.
CREATE UNIQUE INDEX ON reports (reporter_id, target_type, target_id)
WHERE state = 'open' OR target_type <> 'user';
CREATE INDEX ON reports (target_type, target_id) WHERE state = 'open';
