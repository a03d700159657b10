-- Up Migration

-- One compact row of loves and hates per user, derived from swipes. Every server process keeps a
-- copy of this table in memory; see docs/taste.md.
CREATE TABLE taste_profiles (
  user_id bigint PRIMARY KEY REFERENCES users,
  -- The transaction that last wrote the row, which tells a server whether its copy is current.
  changed_in xid8 NOT NULL DEFAULT pg_current_xact_id(),
  change_count integer NOT NULL DEFAULT 1,
  -- 2 * films.ordinal for a hate, and one more for a love.
  verdict_codes integer[] NOT NULL
);
CREATE INDEX ON taste_profiles (changed_in);

-- A queue. user_id is not unique, so that adding a request never waits for a lock.
CREATE TABLE rescoring_requests (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users
);
CREATE INDEX ON rescoring_requests (user_id);

CREATE FUNCTION derive_taste_profile() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  swipes_per_rescoring CONSTANT integer := 10;
  swiper_id bigint := coalesce(NEW.user_id, OLD.user_id);
  hate_code integer := 2 * (SELECT ordinal FROM films WHERE id = coalesce(NEW.film_id, OLD.film_id));
  love_code integer := hate_code + 1;
  new_change_count integer;
BEGIN
  INSERT INTO taste_profiles AS profile (user_id, verdict_codes)
  VALUES (
    swiper_id,
    CASE NEW.verdict WHEN 'love' THEN ARRAY[love_code] WHEN 'hate' THEN ARRAY[hate_code] ELSE '{}' END
  )
  ON CONFLICT (user_id) DO UPDATE SET
    changed_in = excluded.changed_in,
    change_count = profile.change_count + 1,
    verdict_codes =
      array_remove(array_remove(profile.verdict_codes, hate_code), love_code) || excluded.verdict_codes
  RETURNING change_count INTO new_change_count;

  IF new_change_count % swipes_per_rescoring = 0 THEN
    INSERT INTO rescoring_requests (user_id) VALUES (swiper_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER derive_taste_profile AFTER INSERT OR UPDATE OR DELETE ON swipes
FOR EACH ROW EXECUTE FUNCTION derive_taste_profile();

-- Only active users with a handle are matched, so a change of either changes the profile.
CREATE FUNCTION mark_taste_profile_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE taste_profiles SET changed_in = DEFAULT, change_count = change_count + 1
  WHERE user_id = NEW.id;
  IF FOUND THEN
    INSERT INTO rescoring_requests (user_id) VALUES (NEW.id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER mark_taste_profile_changed AFTER UPDATE ON users
FOR EACH ROW WHEN (NEW.status <> OLD.status OR (NEW.handle IS NULL) <> (OLD.handle IS NULL))
EXECUTE FUNCTION mark_taste_profile_changed();

-- One row. A higher version makes every server reload its copy of the films.
CREATE TABLE catalogue_version (version integer NOT NULL);
INSERT INTO catalogue_version VALUES (1);

CREATE FUNCTION increment_catalogue_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalogue_version SET version = version + 1;
  RETURN NULL;
END $$;

CREATE TRIGGER increment_catalogue_version AFTER INSERT OR UPDATE OR DELETE ON films
FOR EACH STATEMENT EXECUTE FUNCTION increment_catalogue_version();

-- One row a pair, so both people see the same score.
CREATE TABLE matches (
  user_a bigint NOT NULL REFERENCES users,
  user_b bigint NOT NULL REFERENCES users,
  -- Rises in commit order, because every writer holds the lock of lockMatches().
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  score double precision NOT NULL,
  overlap integer NOT NULL,
  -- Whether the pair was among that user's best at their last rescoring.
  is_kept_by_a boolean NOT NULL,
  is_kept_by_b boolean NOT NULL,
  PRIMARY KEY (user_a, user_b),
  CHECK (user_a < user_b),
  CHECK (is_kept_by_a OR is_kept_by_b)
) WITH (fillfactor = 90);
CREATE INDEX ON matches (user_b);

-- Every match, once from each side.
CREATE VIEW match_pairs AS
SELECT user_a AS user_id, user_b AS other_id, score, overlap, sequence,
  is_kept_by_a AS is_kept_by_user, is_kept_by_b AS is_kept_by_other
FROM matches
UNION ALL
SELECT user_b, user_a, score, overlap, sequence, is_kept_by_b, is_kept_by_a FROM matches;

-- Apart from taste_profiles, so that a rescoring never locks a row that a swipe writes.
CREATE TABLE match_states (
  user_id bigint PRIMARY KEY REFERENCES users,
  -- taste_profiles.change_count at the user's last rescoring.
  scored_change_count integer NOT NULL DEFAULT 0,
  -- Matches with a higher sequence are new to the user.
  seen_sequence bigint NOT NULL DEFAULT 0
);
