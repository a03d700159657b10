-- Up Migration

-- The invitations of one kind that one user has sent to another in the current window.
CREATE TABLE invitation_counts (
  inviter_id bigint NOT NULL REFERENCES users,
  invitee_id bigint NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('session', 'tribe')),
  sent_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (inviter_id, invitee_id, kind)
);
