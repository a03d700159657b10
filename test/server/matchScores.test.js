import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import * as fc from 'fast-check';
import { appendSwipes } from '../../server/swipes/swipeLog.js';
import { buildSwipe, buildUndo, createApiClient } from '../support/apiClient.js';
import { deleteAllSwipes, insertUser } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const servers = [server, await startTestServer({ databaseUrl: server.databaseUrl })];
after(async () => {
  await servers[1].close();
  await server.close();
});

const filmIds = await server.listFilmIds(14);

describe('match scores on two servers', () => {
  const USER_COUNT = 4;
  const swipeStepArbitrary = fc.record({
    type: fc.constant('swipe'),
    filmIds: fc.subarray(filmIds, { minLength: 1, maxLength: 3 }),
    action: fc.constantFrom('love', 'love', 'love', 'hate', 'hate', 'hate', 'skip', 'save'),
  });
  const otherStepArbitrary = fc.record({
    type: fc.constantFrom('undo', 'undo', 'block', 'unblock', 'unblock', 'openMatches', 'rescore'),
    otherOffset: fc.integer({ min: 1, max: USER_COUNT - 1 }),
  });
  const scriptArbitrary = fc.array(fc.oneof(swipeStepArbitrary, otherStepArbitrary), {
    maxLength: 10,
  });
  const scriptsArbitrary = fc.array(scriptArbitrary, {
    minLength: USER_COUNT,
    maxLength: USER_COUNT,
  });

  /** Returns a user who agrees with all others on 12 films, and a record of what they have done. */
  async function createActor(user, homeServer) {
    const client = createApiClient(homeServer.url, user.token);
    const swipes = filmIds
      .slice(0, 12)
      .map((id, index) => buildSwipe(id, index < 6 ? 'love' : 'hate'));
    await client.post('/swipes', { swipes });
    return { id: user.id, client, homeServer, swipes, blockedIds: new Set() };
  }

  async function runStep({ client, homeServer, swipes, blockedIds }, step, other) {
    if (step.type === 'swipe') {
      const batch = step.filmIds.map((filmId) => buildSwipe(filmId, step.action));
      swipes.push(...batch);
      await client.post('/swipes', { swipes: batch });
    } else if (step.type === 'undo') {
      await client.post('/swipes', { swipes: [buildUndo(swipes.pop())] });
    } else if (step.type === 'block') {
      blockedIds.add(other.id);
      await client.put(`/blocks/${other.id}`);
    } else if (step.type === 'unblock') {
      blockedIds.delete(other.id);
      await client.delete(`/blocks/${other.id}`);
    } else if (step.type === 'openMatches') {
      await client.get('/matches');
    } else {
      await homeServer.context.rescorer.rescoreQueuedUsers();
    }
  }

  async function runScript(actors, actorIndex, script) {
    for (const step of script) {
      const other = actors[(actorIndex + step.otherOffset) % USER_COUNT];
      await runStep(actors[actorIndex], step, other);
    }
  }

  function getVerdict({ swipes }, filmId) {
    return swipes.findLast((swipe) => swipe.filmId === filmId && swipe.action !== 'save')?.action;
  }

  /** The specification's formula, stated without any of the server's code. */
  function listExpectedMatches(actor, others) {
    return others
      .filter((other) => !actor.blockedIds.has(other.id) && !other.blockedIds.has(actor.id))
      .flatMap((other) => {
        const common = filmIds
          .map((filmId) => [getVerdict(actor, filmId), getVerdict(other, filmId)])
          .filter((verdicts) => verdicts.every((verdict) => ['love', 'hate'].includes(verdict)));
        const overlap = common.length;
        const score = (100 * common.filter(([mine, theirs]) => mine === theirs).length) / overlap;
        return overlap >= 10 && score >= 70 ? [{ id: other.id, score, overlap }] : [];
      })
      .sort((a, b) => b.score - a.score || b.overlap - a.overlap || b.id - a.id)
      .map((match) => ({ ...match, score: Math.round(match.score) }));
  }

  it('equal the formula after concurrent swipes, undos, blocks and rescorings', async () => {
    const users = await Promise.all(Array.from({ length: USER_COUNT }, () => server.signUp()));
    const property = fc.asyncProperty(scriptsArbitrary, async (scripts) => {
      await deleteAllSwipes(server.db);
      await server.db.query('DELETE FROM blocks');
      const actors = await Promise.all(
        users.map((user, index) => createActor(user, servers[index % 2])),
      );
      await server.context.rescorer.rescoreQueuedUsers();
      await Promise.all(scripts.map((script, index) => runScript(actors, index, script)));
      // Opening Matches rescores whoever has swiped since their last rescoring.
      await Promise.all(actors.map(({ client }) => client.get('/matches')));

      for (const actor of actors) {
        const { items } = await actor.client.get('/matches');
        assert.deepEqual(
          items.map(({ user, score, overlap }) => ({ id: user.id, score, overlap })),
          listExpectedMatches(
            actor,
            actors.filter((other) => other !== actor),
          ),
        );
      }
    });
    await fc.assert(property, { seed: 4, numRuns: 30 });
  });
});

describe('the limit of 200 kept matches', () => {
  let user;
  let weakestId;

  async function insertLoverOf(lovedIds) {
    const userId = await insertUser(server.db);
    const swipes = lovedIds.map((filmId) => buildSwipe(filmId, 'love'));
    await appendSwipes(server.db, userId, swipes);
    return userId;
  }

  async function listAllMatchIds() {
    const matchIds = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await user.get(`/matches?limit=100&cursor=${cursor}`);
      matchIds.push(...page.items.map((match) => match.user.id));
      cursor = page.nextCursor;
    }
    return matchIds;
  }

  beforeEach(async () => {
    await deleteAllSwipes(server.db);
    await Promise.all(Array.from({ length: 200 }, () => insertLoverOf(filmIds.slice(0, 11))));
    weakestId = await insertLoverOf(filmIds.slice(0, 10));
    // The newest account wins ties, so the weakest match keeps this user.
    user = await server.signUp();
    await user.swipeFilms(filmIds.slice(0, 11), 'love');
  });

  it('leaves out the weakest of 201', async () => {
    const matchIds = new Set(await listAllMatchIds());
    assert.equal(matchIds.size, 200);
    assert.ok(!matchIds.has(weakestId));
  });

  it('lists a pair that only the other person keeps', async () => {
    await server.context.rescorer.rescoreIfStale(weakestId);
    assert.deepEqual((await listAllMatchIds()).slice(200), [weakestId]);
  });

  it('does not count a blocked person', async () => {
    const [blockedId] = await listAllMatchIds();
    await user.put(`/blocks/${blockedId}`);
    assert.deepEqual((await listAllMatchIds()).slice(199), [weakestId]);
  });
});
