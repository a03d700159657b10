import { MIN_CONTROVERSY_VERDICTS } from '../../rules/vault.js';
import { buildFilmSql } from '../films/queries.js';
import { buildListedTakeSql } from '../takes/queries.js';

const RANK_COLUMNS = { 'top-rated': 'score', 'most-debated': 'recent_vote_count' };

// Both rankings bind the viewer as $1, the genre as $2 and the period's start as $3.
const GENRE_FILTER_SQL = '($2::text IS NULL OR films.genres @> ARRAY[$2])';
const TAKE_FILTER_SQL = `($3::timestamptz IS NULL OR takes.created_at >= $3)
  AND ${buildListedTakeSql('$1')}`;
// EXISTS would be planned as a join that reads every take of the period.
const HAS_TAKE_SQL = `(
  SELECT true FROM takes WHERE takes.film_id = ranked.film_id AND ${TAKE_FILTER_SQL}
  ORDER BY created_at DESC LIMIT 1
)`;

/** Returns `{ id, position }` for the takes of the list 'top-rated' or 'most-debated'. */
export async function rankTakes(db, list, { viewerId, genre, since, cursor = [], limit }) {
  const rank = RANK_COLUMNS[list];
  const { rows } = await db.query(
    `SELECT takes.id, json_build_array(${rank}, takes.id::text) AS position
     FROM takes JOIN films ON films.id = takes.film_id
     WHERE ${GENRE_FILTER_SQL} AND ${TAKE_FILTER_SQL}
       AND ($4 <> 'most-debated' OR recent_vote_count > 0)
       AND ($6::integer IS NULL OR (${rank}, takes.id) < ($6, $7))
     ORDER BY ${rank} DESC, takes.id DESC
     LIMIT $5`,
    [viewerId, genre, since, list, limit, cursor[0], cursor[1]],
  );
  return rows;
}

/** The top take of the period or, if it has none with this verdict, of all time. */
function buildTopTakeIdSql(verdict) {
  const buildSelectSql = (filterSql) => `(
    SELECT id FROM takes
    WHERE takes.film_id = films.id AND verdict = '${verdict}' AND ${filterSql}
    ORDER BY score DESC, id DESC LIMIT 1
  )`;
  return `coalesce(${buildSelectSql(TAKE_FILTER_SQL)}, ${buildSelectSql(buildListedTakeSql('$1'))})`;
}

/** Ranks films by controversy. With `since`, it keeps those that have a take from that period. */
export async function rankFilms(db, { viewerId, genre, since, cursor = [], limit }) {
  const { rows } = await db.query(
    `SELECT ${buildFilmSql('films')} AS film, loves, hates, controversy,
       ${buildTopTakeIdSql('love')} AS "takeForId",
       ${buildTopTakeIdSql('hate')} AS "takeAgainstId",
       json_build_array(controversy, verdict_count, films.id) AS position
     FROM film_controversies ranked JOIN films ON films.id = ranked.film_id
     WHERE verdict_count >= $4 AND ${GENRE_FILTER_SQL}
       AND ($3::timestamptz IS NULL OR ${HAS_TAKE_SQL})
       AND ($6::float8 IS NULL OR (controversy, verdict_count, ranked.film_id) < ($6, $7, $8))
     ORDER BY controversy DESC, verdict_count DESC, ranked.film_id DESC
     LIMIT $5`,
    [viewerId, genre, since, MIN_CONTROVERSY_VERDICTS, limit, cursor[0], cursor[1], cursor[2]],
  );
  return rows;
}

export async function markVaultOpened(db, userId) {
  await db.query(
    'UPDATE users SET has_opened_vault = true WHERE id = $1 AND NOT has_opened_vault',
    [userId],
  );
}
