import { buildUserSummarySql } from '../people/visibility.js';

const PARTICIPANTS_SQL = `
  SELECT coalesce(json_agg(json_build_object(
    'user', ${buildUserSummarySql('users')},
    'dropped', is_dropped,
    'isConnected', is_connected,
    'hasTimedOut', has_timed_out,
    'seenAt', seen_at,
    'queueId', queue_id,
    'queueSequence', queue_sequence,
    'votes', (
      SELECT coalesce(json_object_agg(film_id, verdict), '{}') FROM session_votes vote
      WHERE vote.session_id = participant.session_id AND vote.user_id = participant.user_id
    )
  ) ORDER BY join_order), '[]')
  FROM session_participants participant JOIN users ON users.id = participant.user_id
  WHERE participant.session_id = sessions.id`;

const INVITEES_SQL = `
  SELECT coalesce(json_agg(json_build_object(
    'user', ${buildUserSummarySql('users')},
    'declined', is_declined
  ) ORDER BY users.id), '[]')
  FROM session_invitations invitation JOIN users ON users.id = invitation.user_id
  WHERE invitation.session_id = sessions.id AND users.status = 'active'`;

const mergeUser = ({ user, ...fields }) => ({ ...user, ...fields });

/** Returns a session with everyone's votes. Only buildSessionView() makes it fit to send. */
export async function findSession(db, sessionId) {
  const { rows } = await db.query({
    name: 'find-session',
    text: `
      SELECT id, code, host_id AS "hostId", kind, state, version, source, genre,
        max_runtime AS "maxRuntime", max_rating AS "maxRating", rewatches,
        removed_user_ids AS "removedUserIds", chosen_at AS "chosenAt",
        to_json(film_ids) AS "filmIds",
        topped_up_count AS "toppedUpCount", results, created_at AS "createdAt",
        touched_at AS "touchedAt", ended_at AS "endedAt",
        (${PARTICIPANTS_SQL}) AS participants,
        CASE WHEN state = 'lobby' THEN (${INVITEES_SQL}) ELSE '[]' END AS invitees
      FROM sessions WHERE id = $1`,
    values: [sessionId],
  });
  return rows.map((row) => ({
    ...row,
    participants: row.participants.map(mergeUser),
    invitees: row.invitees.map(mergeUser),
  }))[0];
}

export async function lockSession(db, sessionId) {
  await db.query({
    name: 'lock-session',
    text: 'SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE',
    values: [sessionId],
  });
  // A second statement sees the child rows that the previous holder of the lock committed.
  return findSession(db, sessionId);
}

/** Returns `{ id, isParticipant }`, or undefined for an unknown code. */
export async function findSessionByCode(db, userId, code) {
  const { rows } = await db.query(
    `SELECT id, EXISTS (
       SELECT FROM session_participants WHERE session_id = sessions.id AND user_id = $1
     ) AS "isParticipant"
     FROM sessions WHERE code = $2`,
    [userId, code],
  );
  return rows[0];
}

/** Returns the open couple sessions that `userId` and their current partner have, latest first. */
export async function listOpenCoupleSessions(db, userId) {
  const { rows } = await db.query(
    `SELECT id, state, touched_at AS "touchedAt" FROM sessions JOIN partners ON user_id = $1
     WHERE kind = 'couple' AND state IN ('lobby', 'active')
       AND host_id IN (user_id, partner_id) AND created_at >= linked_at
     ORDER BY id DESC`,
    [userId],
  );
  return rows;
}

/** Returns `{ id }`, or undefined if `code` is taken. */
export async function insertSession(db, { code, hostId, setup, now }) {
  const { kind, source, genre, maxRuntime, maxRating, rewatches, previousSessionId } = setup;
  const { rows } = await db.query(
    `INSERT INTO sessions (code, host_id, kind, source, genre, max_runtime, max_rating,
       rewatches, previous_session_id, created_at, touched_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10)
     ON CONFLICT (code) DO NOTHING RETURNING id`,
    [code, hostId, kind, source, genre, maxRuntime, maxRating, rewatches, previousSessionId, now],
  );
  return rows[0];
}

/** Raises the version and sends `notification` in one round trip. Returns the new version. */
export async function publishNewVersion(db, sessionId, { channel, payload }) {
  const { rows } = await db.query({
    name: 'publish-session-version',
    text: `UPDATE sessions SET version = version + 1 WHERE id = $1
           RETURNING version, pg_notify($2, $3)`,
    values: [sessionId, channel, payload],
  });
  return rows[0].version;
}

export async function touchSession(db, sessionId, now) {
  await db.query('UPDATE sessions SET touched_at = $2 WHERE id = $1', [sessionId, now]);
}

export async function updateHost(db, sessionId, hostId) {
  await db.query('UPDATE sessions SET host_id = $2 WHERE id = $1', [sessionId, hostId]);
}

export async function updateDeckSetup(db, sessionId, setup) {
  await db.query(
    `UPDATE sessions SET source = $2, genre = $3, max_runtime = $4, max_rating = $5, rewatches = $6
     WHERE id = $1`,
    [sessionId, setup.source, setup.genre, setup.maxRuntime, setup.maxRating, setup.rewatches],
  );
}

export async function updateRemovedUsers(db, sessionId, userIds) {
  await db.query('UPDATE sessions SET removed_user_ids = $2 WHERE id = $1', [sessionId, userIds]);
}

export async function markSessionActive(db, sessionId, { filmIds, toppedUpCount }, now) {
  await db.query(
    `UPDATE sessions SET state = 'active', film_ids = $2, topped_up_count = $3, started_at = $4
     WHERE id = $1`,
    [sessionId, filmIds, toppedUpCount, now],
  );
}

export async function markSessionFinished(db, sessionId, results, now) {
  await db.query({
    name: 'mark-session-finished',
    text: `UPDATE sessions SET state = 'finished', results = $2, ended_at = $3 WHERE id = $1`,
    values: [sessionId, results, now],
  });
}

export async function markPickChosen(db, sessionId, results, now) {
  await db.query('UPDATE sessions SET results = $2, chosen_at = $3 WHERE id = $1', [
    sessionId,
    results,
    now,
  ]);
}

export async function markSessionExpired(db, sessionId, now) {
  await db.query(`UPDATE sessions SET state = 'expired', ended_at = $2 WHERE id = $1`, [
    sessionId,
    now,
  ]);
}

/** @returns {Promise<Map<string, import('../../rules/sessionResults.js').FilmStanding>>} */
export async function getFilmStandings(db, filmIds, userIds) {
  const { rows } = await db.query({
    name: 'get-film-standings',
    text: `
      WITH counts AS MATERIALIZED (SELECT * FROM film_counts WHERE film_id = ANY($1))
      SELECT deck.id,
        (SELECT count(*)::integer FROM user_films
         WHERE user_id = ANY($2) AND film_id = deck.id AND saved_at IS NOT NULL) AS "savedCount",
        coalesce(loves::float / nullif(loves + hates, 0), 0) AS "loveShare"
      FROM unnest($1::text[]) deck (id) LEFT JOIN counts ON counts.film_id = deck.id`,
    values: [filmIds, userIds],
  });
  return new Map(rows.map(({ id, ...standing }) => [id, standing]));
}
