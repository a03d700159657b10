-- Up Migration

-- Only an owner invites, but a Tribe can pass to someone else while an invitation is pending.
ALTER TABLE tribe_invitations ADD inviter_id bigint REFERENCES users;
UPDATE tribe_invitations SET inviter_id = owner_id FROM tribes WHERE tribes.id = tribe_id;
ALTER TABLE tribe_invitations ALTER inviter_id SET NOT NULL;

CREATE TABLE tribe_declines (
  tribe_id bigint NOT NULL REFERENCES tribes ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users,
  declined_at timestamptz NOT NULL,
  PRIMARY KEY (tribe_id, user_id)
);

-- See tribes/search.js, which fills it for existing rows when the server starts.
ALTER TABLE tribes ADD search_text text;
