import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, it } from 'node:test';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../rules/time.js';
import { buildSwipe } from '../support/apiClient.js';
import { getStatus, startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const QUEUE_ID = randomUUID();

const server = await startTestServer();
after(() => server.close());

let sessionId;
let filmId;
let voter;

beforeEach(async () => {
  const { session, players } = await startSession(await signUpUsers(server, 2));
  sessionId = session.id;
  [filmId] = session.filmIds;
  [voter] = players;
});

function sendEntry(sequence, fields, queueId = QUEUE_ID) {
  const queue = { id: queueId, sequence };
  return voter.socket.request({ type: 'vote', sessionId, filmId, queue, ...fields });
}

const getVote = async () => (await voter.getSession()).myVotes[filmId];

describe('a late copy of a queue entry', () => {
  it('does not bring a withdrawn vote back', async () => {
    await sendEntry(1, { verdict: 'love' });
    await sendEntry(2, { type: 'unvote' });
    await sendEntry(1, { verdict: 'love' });
    assert.equal(await getVote(), undefined);
  });

  it('does not withdraw a later vote', async () => {
    await sendEntry(1, { type: 'unvote' });
    await sendEntry(2, { verdict: 'hate' });
    await sendEntry(1, { type: 'unvote' });
    assert.equal(await getVote(), 'hate');
  });

  it('does not replace a later vote', async () => {
    await sendEntry(1, { verdict: 'love' });
    await sendEntry(2, { verdict: 'hate' });
    await sendEntry(1, { verdict: 'love' });
    assert.equal(await getVote(), 'hate');
  });
});

describe('a queued vote', () => {
  it("is not compared with the sequence of another device's queue", async () => {
    await sendEntry(5, { type: 'unvote' });
    await sendEntry(1, { verdict: 'love' }, randomUUID());
    assert.equal(await getVote(), 'love');
  });

  it('counts although the voter was dropped before it arrived', async () => {
    await voter.socket.request({ type: 'away' });
    await server.advanceTime(2 * MINUTE_MS);
    await sendEntry(1, { verdict: 'love' });
    assert.deepEqual([await getStatus(voter), await getVote()], ['dropped', 'love']);
  });

  it('leaves a voter who is elsewhere in the app away', async () => {
    await voter.socket.request({ type: 'away' });
    await sendEntry(1, { verdict: 'love' });
    await server.runJobs();
    assert.equal(await getStatus(voter), 'away');
  });

  it("loses to a swipe that was made after it, whatever the device's clock says", async () => {
    await voter.post('/swipes', { swipes: [buildSwipe(filmId, 'hate', server.clock.now())] });
    const sentAt = addMilliseconds(server.clock.now(), 5 * MINUTE_MS);
    await sendEntry(1, { verdict: 'love', at: addMilliseconds(sentAt, -20 * SECOND_MS), sentAt });
    await voter.endSession();
    assert.equal((await voter.get(`/films/${filmId}`)).myVerdict, 'hate');
  });
});

describe('a queue entry that arrives after the finish', () => {
  const getFilm = () => voter.get(`/films/${filmId}`);

  it("becomes the voter's swipe", async () => {
    await voter.endSession();
    await sendEntry(1, { verdict: 'love' });
    assert.equal((await getFilm()).myVerdict, 'love');
  });

  it('marks the film seen if it is "Seen it"', async () => {
    await voter.endSession();
    await sendEntry(1, { verdict: 'skip', isSeen: true });
    assert.equal((await getFilm()).isSeen, true);
  });

  it('removes the swipe of the vote that it withdraws', async () => {
    await sendEntry(1, { verdict: 'hate' });
    await voter.endSession();
    await sendEntry(2, { type: 'unvote' });
    assert.equal((await getFilm()).myVerdict, null);
  });

  it('keeps the swipes of the votes on other films', async () => {
    await sendEntry(1, { verdict: 'hate' });
    const { filmIds } = await voter.endSession();
    await sendEntry(2, { filmId: filmIds[1], verdict: 'love' });
    assert.equal((await getFilm()).myVerdict, 'hate');
  });

  it('is ignored if it is a copy', async () => {
    await sendEntry(1, { verdict: 'love' });
    await sendEntry(2, { verdict: 'hate' });
    await voter.endSession();
    await sendEntry(1, { verdict: 'love' });
    assert.equal((await getFilm()).myVerdict, 'hate');
  });

  it('leaves the session and its results unchanged', async () => {
    const expected = await voter.endSession();
    await sendEntry(1, { verdict: 'love' });
    assert.deepEqual(await voter.getSession(), expected);
  });
});
