-- Up Migration

CREATE TABLE tribes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  description text NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('public', 'private')),
  owner_id bigint NOT NULL REFERENCES users,
  thread_id bigint NOT NULL UNIQUE REFERENCES threads,
  created_at timestamptz NOT NULL
);

CREATE TABLE tribe_members (
  tribe_id bigint NOT NULL REFERENCES tribes ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users,
  -- The member with the lowest value is the longest-standing.
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (tribe_id, user_id)
);
CREATE INDEX ON tribe_members (user_id);

-- The owner is always a member.
ALTER TABLE tribes ADD FOREIGN KEY (id, owner_id) REFERENCES tribe_members
  DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE tribe_invitations (
  tribe_id bigint NOT NULL REFERENCES tribes ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (tribe_id, user_id)
);
CREATE INDEX ON tribe_invitations (user_id);

-- People whom the owner has removed. They need an invitation even if the Tribe is public.
CREATE TABLE tribe_removals (
  tribe_id bigint NOT NULL REFERENCES tribes ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users,
  PRIMARY KEY (tribe_id, user_id)
);

CREATE TABLE watch_parties (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  tribe_id bigint NOT NULL REFERENCES tribes ON DELETE CASCADE,
  film_id text COLLATE "C" NOT NULL REFERENCES films,
  starts_at timestamptz NOT NULL
);
CREATE INDEX ON watch_parties (tribe_id, starts_at);

CREATE TABLE watch_party_rsvps (
  party_id bigint NOT NULL REFERENCES watch_parties ON DELETE CASCADE,
  tribe_id bigint NOT NULL,
  user_id bigint NOT NULL,
  answer text NOT NULL CHECK (answer IN ('yes', 'no', 'maybe')),
  PRIMARY KEY (party_id, user_id),
  -- An RSVP ends with its user's membership.
  FOREIGN KEY (tribe_id, user_id) REFERENCES tribe_members ON DELETE CASCADE
);
CREATE INDEX ON watch_party_rsvps (tribe_id, user_id);

-- People who share a Tribe, once from each side.
CREATE VIEW tribe_pairs AS
SELECT mine.user_id, theirs.user_id AS other_id
FROM tribe_members mine
JOIN tribe_members theirs USING (tribe_id)
WHERE theirs.user_id <> mine.user_id;
