-- Up Migration

-- A film that some people chose to watch together.
CREATE TABLE viewings (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- NULL for a film that was chosen from the shelf.
  session_id bigint REFERENCES sessions,
  film_id text COLLATE "C" NOT NULL REFERENCES films,
  chooser_id bigint NOT NULL REFERENCES users,
  chosen_at timestamptz NOT NULL,
  -- chosen_at plus the film's running time.
  ends_at timestamptz NOT NULL
);
CREATE INDEX ON viewings (session_id);

CREATE TABLE viewers (
  viewing_id bigint NOT NULL REFERENCES viewings ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users,
  -- NULL until the user has answered "How was it?". Their verdict is a swipe, and is not stored here.
  outcome text CHECK (outcome IN ('watched', 'unwatched', 'dismissed')),
  PRIMARY KEY (viewing_id, user_id)
);
CREATE INDEX ON viewers (user_id, viewing_id);

-- Release 1 stored "Let's watch" as a watched film, which is now a 'seen' event.
INSERT INTO viewings (session_id, film_id, chooser_id, chosen_at, ends_at)
SELECT sessions.id, pick_film_id, min(event.user_id), ended_at, ended_at
FROM sessions
JOIN session_participants participant ON participant.session_id = sessions.id
JOIN swipe_events event ON event.user_id = participant.user_id AND event.film_id = pick_film_id
WHERE event.action = 'seen'
GROUP BY sessions.id ORDER BY ended_at;

INSERT INTO viewers (viewing_id, user_id, outcome)
SELECT id, user_id, 'watched' FROM viewings JOIN session_participants USING (session_id);
