/**
 * Appends `{ id, filmId, action, at }` swipes to the log, in order. It ignores a swipe that is
 * already there, and returns the ids of those whose film does not exist. `id` is optional.
 */
export async function insertSwipeEvents(db, userId, { source, sourceId = null }, swipes) {
  if (swipes.length === 0) return [];
  const { rows } = await db.query({
    name: 'insert-swipe-events',
    text: `
      WITH entries AS (
        SELECT *, EXISTS (SELECT FROM films WHERE films.id = film_id) AS has_film
        FROM unnest($4::uuid[], $5::text[], $6::text[], $7::timestamptz[])
          WITH ORDINALITY entry (id, film_id, action, swiped_at, position)
      ), inserted AS (
        INSERT INTO swipe_events (user_id, source, source_id, id, film_id, action, swiped_at)
        SELECT $1, $2, $3, coalesce(id, gen_random_uuid()), film_id, action, swiped_at
        FROM entries WHERE has_film ORDER BY position
        ON CONFLICT DO NOTHING
      )
      SELECT id FROM entries WHERE NOT has_film`,
    values: [
      userId,
      source,
      sourceId,
      swipes.map((swipe) => swipe.id),
      swipes.map((swipe) => swipe.filmId),
      swipes.map((swipe) => swipe.action),
      swipes.map((swipe) => swipe.at),
    ],
  });
  return rows.map((row) => row.id);
}

/** Marks events as undone, and returns `{ id, filmId }` for those that exist. */
export async function undoSwipeEvents(db, userId, eventIds) {
  if (eventIds.length === 0) return [];
  const { rows } = await db.query(
    `UPDATE swipe_events SET is_undone = true WHERE user_id = $1 AND id = ANY($2)
     RETURNING id, film_id AS "filmId"`,
    [userId, eventIds],
  );
  return rows;
}

/** Deletes the events of one source, or only those on `filmId`, and returns their film ids. */
export async function deleteSourceEvents(db, userId, { source, sourceId, filmId = null }) {
  const { rows } = await db.query(
    `DELETE FROM swipe_events
     WHERE user_id = $1 AND source = $2 AND source_id = $3 AND ($4::text IS NULL OR film_id = $4)
     RETURNING film_id`,
    [userId, source, sourceId, filmId],
  );
  return rows.map((row) => row.film_id);
}

/** Gives all events of one user to another, and returns their film ids. */
export async function reassignSwipeEvents(db, fromUserId, toUserId) {
  const { rows } = await db.query(
    'UPDATE swipe_events SET user_id = $2 WHERE user_id = $1 RETURNING film_id',
    [fromUserId, toUserId],
  );
  return rows.map((row) => row.film_id);
}

export async function listSourceIds(db, userId, source) {
  const { rows } = await db.query(
    'SELECT DISTINCT source_id FROM swipe_events WHERE user_id = $1 AND source = $2',
    [userId, source],
  );
  return rows.map((row) => row.source_id);
}

/** Of the events from `source` with the same film and action, keeps only the last to arrive. */
export async function deleteRepeatedEvents(db, userId, source) {
  await db.query(
    `DELETE FROM swipe_events WHERE user_id = $1 AND id = ANY(ARRAY(
       SELECT unnest((array_agg(id ORDER BY sequence DESC))[2:])
       FROM swipe_events WHERE user_id = $1 AND source = $2 GROUP BY film_id, action
     ))`,
    [userId, source],
  );
}

/** Returns a Map from event id to the event's time. */
export async function getEventTimes(db, userId, eventIds) {
  if (eventIds.length === 0) return new Map();
  const { rows } = await db.query(
    'SELECT id, swiped_at FROM swipe_events WHERE user_id = $1 AND id = ANY($2)',
    [userId, eventIds],
  );
  return new Map(rows.map((row) => [row.id, row.swiped_at]));
}

/** Returns the events on these films that are not undone, in order of arrival. */
export async function listLiveEvents(db, userId, filmIds) {
  const { rows } = await db.query({
    name: 'list-live-swipe-events',
    text: `
      SELECT film_id AS "filmId", action, source, swiped_at AS at, sequence
      FROM swipe_events WHERE user_id = $1 AND film_id = ANY($2) AND NOT is_undone
      ORDER BY sequence`,
    values: [userId, filmIds],
  });
  return rows;
}

/** Serialises the writers of one user's log until the transaction ends. */
export async function lockSwipeLog(db, userId) {
  await db.query('SELECT pg_advisory_xact_lock($1)', [userId]);
}
