import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { buildCoupleShareMessage } from '../../rules/codes.js';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { insertBlock } from '../../server/blocks/queries.js';
import { unlinkCouple } from '../../server/couples/actions.js';
import { linkPartners, openLobby, startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const COUPLE_SETUP = { kind: 'couple', source: 'watchlists' };

const server = await startTestServer();
after(() => server.close());

let buyer;
let partner;
let outsider;

beforeEach(async () => {
  [buyer, partner, outsider] = await signUpUsers(server, 3);
});

const enterCode = (user, code) => user.post('/couple/link', { code });

async function getLinkState(user) {
  const { partnerId, couplePass } = await user.get('/me');
  return { partnerId, couplePass };
}

describe('a link code', () => {
  let code;

  beforeEach(async () => {
    await server.grantProduct(buyer, 'couple');
    ({ code } = await buyer.post('/couple/code'));
  });

  it('needs a Couple Pass', async () => {
    await assert.rejects(outsider.post('/couple/code'), { code: 'couple_pass_required' });
  });

  it('links a partner within 24 hours, and the pass covers both', async () => {
    server.clock.advance(23 * HOUR_MS);
    await enterCode(partner, ` ${code.toLowerCase()} `);
    assert.deepEqual(await getLinkState(partner), { partnerId: buyer.id, couplePass: true });
    assert.deepEqual(await getLinkState(buyer), { partnerId: partner.id, couplePass: true });
  });

  it('is accepted inside the message of "Share code"', async () => {
    const couple = await enterCode(partner, buildCoupleShareMessage(code));
    assert.equal(couple.partner.id, buyer.id);
  });

  it('is named as a couple code when it is entered as a session code', async () => {
    await assert.rejects(partner.post('/sessions/join', { code }), {
      code: 'not_found',
      details: { field: 'code', coupleCode: code },
    });
  });

  it("tells the buyer's devices when it is used", async () => {
    const socket = await buyer.openSocket();
    await enterCode(partner, code);
    assert.deepEqual(await socket.waitForEvent('resync'), { type: 'resync' });
  });

  it('expires after 24 hours', async () => {
    server.clock.advance(DAY_MS);
    await assert.rejects(enterCode(partner, code), { status: 404 });
  });

  it('works once, even after an unlink', async () => {
    await enterCode(partner, code);
    await partner.delete('/couple/link');
    await assert.rejects(enterCode(outsider, code), { status: 404 });
  });

  it('links one of two people who enter it at once', async () => {
    const outcomes = await Promise.allSettled([
      enterCode(partner, code),
      enterCode(outsider, code),
    ]);
    assert.deepEqual(outcomes.map((outcome) => outcome.reason?.status ?? 200).sort(), [200, 404]);
  });

  it('is replaced by a newer code', async () => {
    await buyer.post('/couple/code');
    await assert.rejects(enterCode(partner, code), { status: 404 });
  });

  it('is refused from its owner', async () => {
    await assert.rejects(enterCode(buyer, code), { status: 400 });
  });

  it('is refused from someone who is already linked', async () => {
    await linkPartners(server, outsider, partner);
    await assert.rejects(enterCode(partner, code), { status: 409 });
  });

  it('is not found across a block', async () => {
    await insertBlock(server.db, buyer.id, partner.id);
    await assert.rejects(enterCode(partner, code), { status: 404 });
  });

  it('is refused after ten wrong guesses', async () => {
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await assert.rejects(enterCode(partner, 'ZZZZZZ'), { status: 404 });
    }
    await assert.rejects(enterCode(partner, code), { status: 429 });
  });
});

describe('a linked couple', () => {
  beforeEach(() => linkPartners(server, buyer, partner));

  it('sees both watchlists, with the common films first and marked', async () => {
    const [commonId, buyerFilmId, partnerFilmId] = await server.listFilmIds(3);
    await buyer.swipeFilms([commonId, buyerFilmId], 'save');
    await partner.swipeFilms([commonId, partnerFilmId], 'save');
    const { mine, theirs } = await buyer.get('/couple/watchlists');
    const listMarks = ({ films }) => films.map((film) => [film.id, film.isCommon]);
    assert.deepEqual(listMarks(mine), [
      [commonId, true],
      [buyerFilmId, false],
    ]);
    assert.deepEqual(listMarks(theirs), [
      [commonId, true],
      [partnerFilmId, false],
    ]);
  });

  it('leaves the pass with the buyer on unlinking', async () => {
    await buyer.delete('/couple/link');
    assert.deepEqual(await getLinkState(buyer), { partnerId: null, couplePass: true });
    assert.deepEqual(await getLinkState(partner), { partnerId: null, couplePass: false });
  });

  it('stays linked when unlinkCouple names someone else as the partner', async () => {
    await unlinkCouple(server.db, buyer.id, outsider.id);
    assert.equal((await getLinkState(buyer)).partnerId, partner.id);
  });

  it('loses the watchlists and couple sessions when the pass runs out', async () => {
    server.clock.advance(31 * DAY_MS);
    await assert.rejects(partner.get('/couple/watchlists'), { code: 'couple_pass_required' });
    await assert.rejects(buyer.post('/sessions', COUPLE_SETUP), { code: 'couple_pass_required' });
  });

  it('can unlink after the pass has run out', async () => {
    server.clock.advance(31 * DAY_MS);
    await partner.delete('/couple/link');
    assert.equal((await buyer.get('/couple')).partner, null);
  });

  it('invites the other partner to a couple session', async () => {
    const { invitees } = await partner.post('/sessions', {
      ...COUPLE_SETUP,
      inviteeIds: [outsider.id],
    });
    assert.deepEqual(
      invitees.map((invitee) => invitee.id),
      [buyer.id],
    );
  });

  it('meets in one lobby when both ask for a session at once', async () => {
    const lobbies = await Promise.all(
      [buyer, partner].map((user) => user.post('/sessions', COUPLE_SETUP)),
    );
    assert.equal(lobbies[0].id, lobbies[1].id);
    assert.equal((await buyer.get(`/sessions/${lobbies[0].id}`)).participants.length, 2);
  });

  it('returns to the active session on asking for a second', async () => {
    const { session } = await startSession([buyer, partner], COUPLE_SETUP);
    assert.equal((await partner.post('/sessions', COUPLE_SETUP)).id, session.id);
  });

  it('joins the open lobby through "20 more" too', async () => {
    const { session, players } = await startSession([buyer, partner], COUPLE_SETUP);
    await players[0].endSession();
    const lobby = await buyer.post('/sessions', COUPLE_SETUP);
    assert.equal((await partner.post(`/sessions/${session.id}/next`)).id, lobby.id);
  });

  it('gets a new lobby once the earlier one has expired', async () => {
    const { id } = await buyer.post('/sessions', COUPLE_SETUP);
    server.clock.advance(2 * HOUR_MS);
    assert.notEqual((await partner.post('/sessions', COUPLE_SETUP)).id, id);
  });

  it("does not lead a later partner into the former couple's session", async () => {
    const { session } = await openLobby([buyer, partner], COUPLE_SETUP);
    await buyer.delete('/couple/link');
    await linkPartners(server, buyer, outsider);
    assert.notEqual((await outsider.post('/sessions', COUPLE_SETUP)).id, session.id);
  });

  it('keeps everyone else out of a couple session', async () => {
    const { code } = await buyer.post('/sessions', COUPLE_SETUP);
    await assert.rejects(outsider.post('/sessions/join', { code }), { status: 404 });
  });

  it('cannot start a couple session after unlinking', async () => {
    const { session } = await openLobby([buyer, partner], COUPLE_SETUP);
    await partner.delete('/couple/link');
    await assert.rejects(buyer.post(`/sessions/${session.id}/start`), { status: 409 });
  });

  it('gets the smallest clash as the pick, which stays on the Couple screen', async () => {
    const { players, filmIds } = await startSession([buyer, partner], COUPLE_SETUP);
    await players[0].voteOnAll(filmIds, 'love');
    await players[1].vote(filmIds[19], 'skip');
    await players[1].voteOnAll(filmIds.slice(0, 19), 'hate');
    const { pick, pickReason, winnerId, tasteScores } = (await players[0].getSession()).results;
    assert.deepEqual([pick, pickReason, winnerId], [filmIds[19], 'loveAndSkip', buyer.id]);
    assert.deepEqual(tasteScores, { [buyer.id]: 0, [partner.id]: null });
    assert.equal((await partner.get('/couple')).latestPick.film.id, pick);
  });
});
