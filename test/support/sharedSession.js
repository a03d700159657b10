import { randomInt } from 'node:crypto';
import { generateCode } from '../../rules/codes.js';

const EMPTY_RESULTS = { loved: [], closestCalls: [], clashes: [], pick: null, pairs: [] };

/** Stores a finished session without votes, so that `users` have shared one. Returns its id. */
export async function insertSharedSession(server, users) {
  const userIds = users.map((user) => user.id);
  const { rows } = await server.db.query(
    `WITH session AS (
       INSERT INTO sessions
         (code, host_id, kind, state, source, results, created_at, touched_at, started_at, ended_at)
       VALUES ($1, $2, 'friends', 'finished', 'feed', $3, $4, $4, $4, $4) RETURNING id
     )
     INSERT INTO session_participants (session_id, user_id, joined_at, seen_at)
     SELECT id, unnest($5::bigint[]), $4, $4 FROM session RETURNING session_id`,
    [generateCode(randomInt), userIds[0], EMPTY_RESULTS, server.clock.now(), userIds],
  );
  return rows[0].session_id;
}
