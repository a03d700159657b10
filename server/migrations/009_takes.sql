-- Up Migration

CREATE TABLE takes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  film_id text COLLATE "C" NOT NULL REFERENCES films,
  verdict text NOT NULL CHECK (verdict IN ('love', 'hate')),
  text text NOT NULL,
  spoiler boolean NOT NULL,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
  created_at timestamptz NOT NULL,
  -- A trigger derives the counts from take_votes, so that every ranking reads an index.
  upvotes integer NOT NULL DEFAULT 0,
  downvotes integer NOT NULL DEFAULT 0,
  recent_vote_count integer NOT NULL DEFAULT 0,
  score integer GENERATED ALWAYS AS (upvotes - downvotes) STORED
);
CREATE INDEX ON takes (user_id, film_id);
CREATE INDEX ON takes (film_id, score, id);
CREATE INDEX ON takes (film_id, created_at);
-- created_at lets the Vault's period filter skip older takes without reading their rows.
CREATE INDEX ON takes (score, id, created_at);
CREATE INDEX ON takes (recent_vote_count, id, created_at) WHERE recent_vote_count > 0;

ALTER TABLE users ADD FOREIGN KEY (pinned_take_id) REFERENCES takes ON DELETE SET NULL;
CREATE INDEX ON users (pinned_take_id) WHERE pinned_take_id IS NOT NULL;

CREATE TABLE take_votes (
  take_id bigint NOT NULL REFERENCES takes ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users,
  voted_at timestamptz NOT NULL,
  value smallint NOT NULL CHECK (value IN (1, -1)),
  -- Whether the vote counts for Most debated. A job clears it as the vote ages.
  is_recent boolean NOT NULL DEFAULT true,
  PRIMARY KEY (take_id, user_id)
);
CREATE INDEX ON take_votes (voted_at) WHERE is_recent;

CREATE FUNCTION count_take_vote() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE takes SET
    upvotes = upvotes + (NEW.value = 1 IS TRUE)::integer - (OLD.value = 1 IS TRUE)::integer,
    downvotes = downvotes + (NEW.value = -1 IS TRUE)::integer - (OLD.value = -1 IS TRUE)::integer,
    recent_vote_count =
      recent_vote_count + (NEW.is_recent IS TRUE)::integer - (OLD.is_recent IS TRUE)::integer
  WHERE id = coalesce(NEW.take_id, OLD.take_id);
  RETURN NULL;
END $$;

CREATE TRIGGER count_take_vote AFTER INSERT OR UPDATE OR DELETE ON take_votes
FOR EACH ROW EXECUTE FUNCTION count_take_vote();

-- The index repeats the view's expressions, so that the Controversial list needs no sort.
CREATE VIEW film_controversies AS
SELECT film_id, loves, hates, loves + hates AS verdict_count,
  least(loves, hates)::float8 / greatest(loves, hates, 1) AS controversy
FROM film_totals;
CREATE INDEX ON film_totals (
  (least(loves, hates)::float8 / greatest(loves, hates, 1)), (loves + hates), film_id
);
