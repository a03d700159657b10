import { buildFilmSql } from '../films/queries.js';
import { buildVisibleSql } from '../people/visibility.js';

/** Returns the parties that start after `startsAfter`, with the RSVPs that the viewer may see. */
export async function listParties(db, viewerId, tribeId, startsAfter) {
  const { rows } = await db.query(
    `SELECT parties.id, parties.tribe_id AS "tribeId", parties.film_id AS "filmId",
       ${buildFilmSql('films')} AS film, parties.starts_at AS "startsAt",
       (
         SELECT coalesce(json_object_agg(user_id, answer), '{}')
         FROM watch_party_rsvps JOIN users ON users.id = user_id
         WHERE party_id = parties.id AND ${buildVisibleSql('users', '$1')}
       ) AS rsvps
     FROM watch_parties parties JOIN films ON films.id = parties.film_id
     WHERE parties.tribe_id = $2 AND parties.starts_at > $3
     ORDER BY parties.starts_at, parties.id`,
    [viewerId, tribeId, startsAfter],
  );
  return rows;
}

/** Returns the new party's id, or undefined if no film has `filmId`. */
export async function insertParty(db, tribeId, { filmId, startsAt }) {
  const { rows } = await db.query(
    `INSERT INTO watch_parties (tribe_id, film_id, starts_at)
     SELECT $1, id, $3 FROM films WHERE id = $2 RETURNING id`,
    [tribeId, filmId, startsAt],
  );
  return rows[0]?.id;
}

export async function deleteParty(db, partyId) {
  await db.query('DELETE FROM watch_parties WHERE id = $1', [partyId]);
}

export async function upsertRsvp(db, userId, { tribeId, partyId }, answer) {
  await db.query(
    `INSERT INTO watch_party_rsvps (party_id, tribe_id, user_id, answer) VALUES ($1, $2, $3, $4)
     ON CONFLICT (party_id, user_id) DO UPDATE SET answer = $4`,
    [partyId, tribeId, userId, answer],
  );
}
