-- Up Migration

-- The log of all swipes. Code writes only here; triggers derive the tables below, so the outcome
-- does not depend on the order or the number of times that entries arrive.
CREATE TABLE swipe_events (
  user_id bigint NOT NULL REFERENCES users,
  id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  swiped_at timestamptz NOT NULL,
  film_id text COLLATE "C" NOT NULL REFERENCES films,
  action text NOT NULL CHECK (action IN ('love', 'hate', 'skip', 'save')),
  source text NOT NULL CHECK (source IN ('feed', 'session')),
  is_undone boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON swipe_events (user_id, film_id);

-- Each user's current swipe on a film. The verdict is NULL when the film was only saved.
CREATE TABLE swipes (
  user_id bigint NOT NULL,
  swiped_at timestamptz NOT NULL,
  film_id text COLLATE "C" NOT NULL,
  verdict text CHECK (verdict IN ('love', 'hate', 'skip')),
  source text NOT NULL,
  PRIMARY KEY (user_id, film_id)
);

CREATE TABLE watchlist_items (
  user_id bigint NOT NULL REFERENCES users,
  film_id text COLLATE "C" NOT NULL REFERENCES films,
  -- The sequence of the swipe event that added the item.
  sequence bigint NOT NULL,
  added_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, film_id)
);

-- Films that a user chose with "Let's watch". No later deck has them.
CREATE TABLE watched_films (
  user_id bigint NOT NULL REFERENCES users,
  film_id text COLLATE "C" NOT NULL REFERENCES films,
  PRIMARY KEY (user_id, film_id)
);

CREATE FUNCTION derive_swipe() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  latest swipe_events;
BEGIN
  -- Serialises one user's writers, so that each sees the events that the others committed.
  PERFORM pg_advisory_xact_lock(NEW.user_id);

  -- The latest event wins, but neither a save nor a session's skip replaces a verdict.
  SELECT * INTO latest FROM swipe_events
  WHERE user_id = NEW.user_id AND film_id = NEW.film_id AND NOT is_undone
  ORDER BY action = 'save', action = 'skip' AND source = 'session', swiped_at DESC, sequence DESC
  LIMIT 1;

  IF FOUND THEN
    INSERT INTO swipes (user_id, film_id, verdict, source, swiped_at)
    VALUES (NEW.user_id, NEW.film_id, nullif(latest.action, 'save'), latest.source, latest.swiped_at)
    ON CONFLICT (user_id, film_id) DO UPDATE
    SET verdict = excluded.verdict, source = excluded.source, swiped_at = excluded.swiped_at;
  ELSE
    DELETE FROM swipes WHERE user_id = NEW.user_id AND film_id = NEW.film_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER derive_swipe AFTER INSERT OR UPDATE ON swipe_events
FOR EACH ROW EXECUTE FUNCTION derive_swipe();

CREATE FUNCTION derive_watchlist_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.is_undone THEN
    DELETE FROM watchlist_items item
    WHERE item.user_id = NEW.user_id AND item.film_id = NEW.film_id AND NOT EXISTS (
      SELECT FROM swipe_events event
      WHERE event.user_id = item.user_id AND event.film_id = item.film_id
        AND event.action = 'save' AND NOT event.is_undone AND event.sequence >= item.sequence
    );
  ELSE
    INSERT INTO watchlist_items (user_id, film_id, sequence, added_at)
    VALUES (NEW.user_id, NEW.film_id, NEW.sequence, NEW.swiped_at)
    ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER derive_watchlist_item AFTER INSERT OR UPDATE ON swipe_events
FOR EACH ROW WHEN (NEW.action = 'save') EXECUTE FUNCTION derive_watchlist_item();

-- A verdict appends a delta instead of updating its film's total, because everyone swipes the same
-- well-known films and would queue on those rows. A job folds the deltas into the totals.
CREATE TABLE film_totals (
  film_id text COLLATE "C" PRIMARY KEY REFERENCES films,
  loves integer NOT NULL,
  hates integer NOT NULL
) WITH (fillfactor = 50);

CREATE TABLE film_total_deltas (
  film_id text COLLATE "C" NOT NULL,
  loves integer NOT NULL,
  hates integer NOT NULL
);
CREATE INDEX ON film_total_deltas (film_id);

CREATE FUNCTION append_film_total_delta() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  love_change integer := (NEW.verdict = 'love' IS TRUE)::integer - (OLD.verdict = 'love' IS TRUE)::integer;
  hate_change integer := (NEW.verdict = 'hate' IS TRUE)::integer - (OLD.verdict = 'hate' IS TRUE)::integer;
BEGIN
  IF love_change <> 0 OR hate_change <> 0 THEN
    INSERT INTO film_total_deltas (film_id, loves, hates)
    VALUES (coalesce(NEW.film_id, OLD.film_id), love_change, hate_change);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER append_film_total_delta AFTER INSERT OR UPDATE OR DELETE ON swipes
FOR EACH ROW EXECUTE FUNCTION append_film_total_delta();

-- Exact counts. film_totals alone lags by up to one run of the job.
CREATE VIEW film_counts AS
SELECT film_id, sum(loves)::integer AS loves, sum(hates)::integer AS hates
FROM (TABLE film_totals UNION ALL TABLE film_total_deltas) parts
GROUP BY film_id;
