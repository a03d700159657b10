-- Up Migration

CREATE TABLE matches (
  user_a bigint NOT NULL REFERENCES users,
  user_b bigint NOT NULL REFERENCES users,
  score double precision NOT NULL,
  PRIMARY KEY (user_a, user_b),
  CHECK (user_a < user_b)
);
CREATE INDEX ON matches (user_b);

-- Every match, once from each side.
CREATE VIEW match_pairs AS
SELECT user_a AS user_id, user_b AS other_id, score FROM matches
UNION ALL
SELECT user_b, user_a, score FROM matches;
