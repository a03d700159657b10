-- Up Migration

-- server/swipes/swipeLog.js derives these rows, once a batch.
DROP FUNCTION derive_swipe, derive_watchlist_item, append_film_total_delta, derive_taste_profile
  CASCADE;

ALTER TABLE swipe_events
  DROP CONSTRAINT swipe_events_action_check,
  ADD CHECK (action IN ('love', 'hate', 'skip', 'clear', 'save', 'unsave', 'seen', 'unseen')),
  -- With `source`, names a group of events that is written as a whole, such as a session's votes.
  ADD COLUMN source_id bigint;

-- A vote becomes a swipe when its session finishes, dated when it was cast.
ALTER TABLE session_votes ADD COLUMN cast_at timestamptz;

WITH vote_events AS (
  UPDATE swipe_events event SET source_id = vote.session_id
  FROM session_votes vote
  WHERE event.user_id = vote.user_id AND event.id = vote.swipe_event_id
  RETURNING event.*
)
UPDATE session_votes vote SET cast_at = event.swiped_at
FROM vote_events event
WHERE event.user_id = vote.user_id AND event.id = vote.swipe_event_id;

ALTER TABLE session_votes ALTER COLUMN cast_at SET NOT NULL, DROP COLUMN swipe_event_id;

-- The log must account for every state, so it gains the removals and the watched films.
INSERT INTO swipe_events (user_id, id, film_id, action, source, swiped_at)
SELECT user_id, gen_random_uuid(), film_id, 'unsave', 'feed', max(swiped_at)
FROM swipe_events event
WHERE action = 'save' AND NOT is_undone AND NOT EXISTS (
  SELECT FROM watchlist_items WHERE user_id = event.user_id AND film_id = event.film_id
)
GROUP BY user_id, film_id;

INSERT INTO swipe_events (user_id, id, film_id, action, source, swiped_at)
SELECT user_id, gen_random_uuid(), film_id, 'seen', 'feed',
  coalesce(swipes.swiped_at, date_trunc('milliseconds', now()))
FROM watched_films LEFT JOIN swipes USING (user_id, film_id);

-- What resolveFilmState() gives for a user's swipe events on a film. An empty state has no row.
CREATE TABLE user_films (
  user_id bigint NOT NULL,
  -- The highest sequence among those events. It differs whenever the state may differ.
  revision bigint NOT NULL,
  judged_at timestamptz,
  -- NULL unless the film is on the watchlist.
  saved_at timestamptz,
  -- The sequence of the save, which orders saves with equal times.
  save_sequence bigint,
  -- NULL unless the user has seen the film.
  seen_at timestamptz,
  film_id text COLLATE "C" NOT NULL,
  verdict text CHECK (verdict IN ('love', 'hate', 'skip')),
  -- The source of the verdict.
  source text,
  PRIMARY KEY (user_id, film_id),
  CHECK (num_nulls(verdict, source, judged_at) IN (0, 3))
);

INSERT INTO user_films
  (user_id, film_id, revision, verdict, source, judged_at, saved_at, save_sequence, seen_at)
SELECT user_id, film_id, events.revision, judged.verdict, judged.source, judged.swiped_at,
  item.added_at, item.sequence, events.seen_at
FROM (
  SELECT user_id, film_id, max(sequence) AS revision,
    max(swiped_at) FILTER (
      WHERE action = 'seen' OR (action IN ('love', 'hate') AND source = 'feed')
    ) AS seen_at
  FROM swipe_events WHERE NOT is_undone GROUP BY user_id, film_id
) events
LEFT JOIN (SELECT * FROM swipes WHERE verdict IS NOT NULL) judged USING (user_id, film_id)
LEFT JOIN watchlist_items item USING (user_id, film_id)
WHERE num_nonnulls(judged.verdict, item.added_at, events.seen_at) > 0;

DROP TABLE swipes, watchlist_items, watched_films;
