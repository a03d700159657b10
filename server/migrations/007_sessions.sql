-- Up Migration

-- Every change to a session or to its child rows locks this row first and raises its version.
CREATE TABLE sessions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  code text NOT NULL UNIQUE,
  host_id bigint NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('friends', 'couple')),
  -- A cancelled or abandoned lobby is 'expired' too.
  state text NOT NULL DEFAULT 'lobby' CHECK (state IN ('lobby', 'active', 'finished', 'expired')),
  version integer NOT NULL DEFAULT 1,
  source text NOT NULL CHECK (source IN ('feed', 'watchlists', 'genre')),
  genre text CHECK ((genre IS NOT NULL) = (source = 'genre')),
  max_runtime integer CHECK (max_runtime > 0),
  max_rating text,
  -- The round that this one follows through "20 more".
  previous_session_id bigint REFERENCES sessions,
  film_ids text[] NOT NULL DEFAULT '{}',
  topped_up_count integer NOT NULL DEFAULT 0,
  -- Stored at the finish, because the ranking reads watchlists and totals that change later.
  results jsonb,
  created_at timestamptz NOT NULL,
  -- The latest join, leave or invitation. A lobby expires two hours after it.
  touched_at timestamptz NOT NULL,
  started_at timestamptz,
  ended_at timestamptz,
  CHECK ((results IS NOT NULL) = (state = 'finished'))
) WITH (fillfactor = 70);
CREATE INDEX ON sessions (state) WHERE state IN ('lobby', 'active');
CREATE INDEX ON sessions (previous_session_id) WHERE previous_session_id IS NOT NULL;

-- Leaving a lobby deletes the row. Leaving an active session sets is_dropped, so the votes stay.
CREATE TABLE session_participants (
  session_id bigint NOT NULL REFERENCES sessions,
  user_id bigint NOT NULL REFERENCES users,
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  joined_at timestamptz NOT NULL,
  is_dropped boolean NOT NULL DEFAULT false,
  is_connected boolean NOT NULL DEFAULT false,
  -- The server that holds the participant's socket renews this, so it stops when that server dies.
  seen_at timestamptz NOT NULL,
  PRIMARY KEY (session_id, user_id)
) WITH (fillfactor = 70);
CREATE INDEX ON session_participants (user_id, session_id);

CREATE TABLE session_invitations (
  session_id bigint NOT NULL REFERENCES sessions,
  user_id bigint NOT NULL REFERENCES users,
  inviter_id bigint NOT NULL REFERENCES users,
  is_declined boolean NOT NULL DEFAULT false,
  PRIMARY KEY (session_id, user_id)
);
CREATE INDEX ON session_invitations (user_id);

CREATE TABLE session_votes (
  session_id bigint NOT NULL,
  user_id bigint NOT NULL,
  film_id text COLLATE "C" NOT NULL,
  verdict text NOT NULL CHECK (verdict IN ('love', 'hate', 'skip')),
  -- The voter's entry in swipe_events, which is undone when the vote is replaced or withdrawn.
  swipe_event_id uuid NOT NULL,
  PRIMARY KEY (session_id, user_id, film_id),
  FOREIGN KEY (session_id, user_id) REFERENCES session_participants
);

-- People who have shared a session, once from each side. A lobby that never started is not one.
CREATE VIEW session_pairs AS
SELECT mine.user_id, theirs.user_id AS other_id
FROM session_participants mine
JOIN session_participants theirs USING (session_id)
JOIN sessions ON sessions.id = mine.session_id
WHERE theirs.user_id <> mine.user_id AND sessions.state IN ('active', 'finished');
