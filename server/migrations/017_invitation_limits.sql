-- Up Migration

-- The session and Tribe invitations that one user has sent to another in the current window.
CREATE TABLE invitation_counts (
  inviter_id bigint NOT NULL REFERENCES users,
  invitee_id bigint NOT NULL REFERENCES users,
  sent_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (inviter_id, invitee_id)
);
