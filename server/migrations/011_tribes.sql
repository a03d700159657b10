-- Up Migration

CREATE TABLE tribes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY
);

CREATE TABLE tribe_members (
  tribe_id bigint NOT NULL REFERENCES tribes,
  user_id bigint NOT NULL REFERENCES users,
  PRIMARY KEY (tribe_id, user_id)
);
CREATE INDEX ON tribe_members (user_id);

-- People who share a Tribe, once from each side.
CREATE VIEW tribe_pairs AS
SELECT mine.user_id, theirs.user_id AS other_id
FROM tribe_members mine
JOIN tribe_members theirs USING (tribe_id)
WHERE theirs.user_id <> mine.user_id;
