-- Up Migration

CREATE TABLE sessions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY
);

CREATE TABLE session_participants (
  session_id bigint NOT NULL REFERENCES sessions,
  user_id bigint NOT NULL REFERENCES users,
  PRIMARY KEY (session_id, user_id)
);
CREATE INDEX ON session_participants (user_id);

-- People who have shared a session, once from each side.
CREATE VIEW session_pairs AS
SELECT mine.user_id, theirs.user_id AS other_id
FROM session_participants mine
JOIN session_participants theirs USING (session_id)
WHERE theirs.user_id <> mine.user_id;
