import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { buildSwipe } from '../support/apiClient.js';
import { joinAsPlayer, openLobby, startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

let session;
let filmIds;
let filmId;
let host;
let friend;

beforeEach(async () => {
  const started = await startSession(await signUpUsers(server, 2));
  ({ session, filmIds } = started);
  [host, friend] = started.players;
  [filmId] = filmIds;
});

const getSwipeVerdict = async (user) => (await user.get(`/films/${filmId}`)).myVerdict;
const buildVoteFrame = () => ({ type: 'vote', sessionId: session.id, filmId, verdict: 'love' });

describe('a vote', () => {
  it('sends everyone a tally that equals a fresh fetch', async () => {
    host.socket.send(buildVoteFrame());
    for (const player of [host, friend]) {
      const event = await player.socket.waitForEvent('tally');
      const { films, ...fetched } = await player.getSession();
      assert.deepEqual(event.session, fetched);
    }
  });

  it('looks the same to someone yet to vote, whatever its verdict', async () => {
    await host.vote(filmId, 'love');
    const afterLove = await friend.getSession();
    await host.vote(filmId, 'hate');
    assert.deepEqual({ ...(await friend.getSession()), version: 0 }, { ...afterLove, version: 0 });
  });

  it('counts in the tally', async () => {
    await host.voteOnAll(filmIds.slice(0, 3), 'hate');
    await friend.voteOnAll(filmIds.slice(0, 2), 'hate');
    await friend.vote(filmIds[2], 'love');
    assert.deepEqual((await host.getSession()).tally, { agreements: 2, clashes: 1 });
  });

  it('announces a film that everyone loves', async () => {
    await host.vote(filmId, 'love');
    await friend.vote(filmId, 'love');
    const event = await host.socket.waitForEvent(
      'tally',
      (pushed) => pushed.session.tally.agreements === 1,
    );
    assert.deepEqual(event.session.everyoneLoves, [filmId]);
  });

  it('counts once when sent twice', async () => {
    await host.voteOnAll([filmId, filmId], 'love');
    assert.equal((await host.getSession()).participants[0].votedCount, 1);
  });

  it('replaces an earlier vote, also with a skip', async () => {
    await host.vote(filmId, 'love');
    await host.vote(filmId, 'skip');
    assert.deepEqual((await host.getSession()).myVotes, { [filmId]: 'skip' });
  });

  it('does not show on Film detail before the finish', async () => {
    const detailBefore = await friend.get(`/films/${filmId}`);
    await host.vote(filmId, 'love');
    await server.runJobs();
    assert.deepEqual(await friend.get(`/films/${filmId}`), detailBefore);
  });

  it('becomes a swipe at the finish', async () => {
    await host.vote(filmId, 'love');
    await host.endSession();
    assert.equal(await getSwipeVerdict(host), 'love');
  });

  it('is dated when it was cast, so a later swipe wins', async () => {
    await host.vote(filmId, 'love');
    server.clock.advance(1);
    await host.post('/swipes', { swipes: [buildSwipe(filmId, 'hate', server.clock.now())] });
    await host.endSession();
    assert.equal(await getSwipeVerdict(host), 'hate');
  });

  it('leaves a verdict from before the session alone when it is a skip', async () => {
    await host.swipeFilms([filmId], 'love');
    await host.vote(filmId, 'skip');
    await host.endSession();
    assert.equal(await getSwipeVerdict(host), 'love');
  });

  it("is answered with a tally on a participant's socket that has not joined", async () => {
    const socket = await host.openSocket();
    socket.send(buildVoteFrame());
    assert.deepEqual((await socket.waitForEvent('tally')).session.myVotes, { [filmId]: 'love' });
  });

  it('is refused for a film outside the deck', async () => {
    await assert.rejects(host.vote('no-such-film', 'love'), { code: 'invalid_input' });
  });

  it('is refused in a lobby', async () => {
    const { players } = await openLobby([await server.signUp()]);
    await assert.rejects(players[0].vote(filmId, 'love'), { code: 'conflict' });
  });

  it('is refused after the finish', async () => {
    await host.endSession();
    await assert.rejects(friend.vote(filmId, 'love'), { code: 'session_finished' });
  });
});

describe('"Seen it"', () => {
  const isSeen = async (user) => (await user.get(`/films/${filmId}`)).isSeen;

  beforeEach(() => host.socket.request({ ...buildVoteFrame(), verdict: 'skip', isSeen: true }));

  it('is a skip', async () => {
    assert.deepEqual((await host.getSession()).myVotes, { [filmId]: 'skip' });
  });

  it('marks the film as seen at the finish, unlike a plain skip', async () => {
    await friend.vote(filmId, 'skip');
    await host.endSession();
    assert.deepEqual([await isSeen(host), await isSeen(friend)], [true, false]);
  });

  it('marks nothing once it is undone', async () => {
    await host.unvote(filmId);
    await host.endSession();
    assert.equal(await isSeen(host), false);
  });
});

describe('the leading film', () => {
  it('has the most loves', async () => {
    await host.voteOnAll(filmIds.slice(0, 2), 'love');
    await friend.vote(filmIds[1], 'love');
    assert.deepEqual((await host.getSession()).leader, { filmId: filmIds[1], loves: 2 });
  });

  it('is one that the viewer has voted on', async () => {
    await host.vote(filmId, 'love');
    assert.equal((await friend.getSession()).leader, null);
  });
});

describe('undo', () => {
  it('withdraws the vote, which then replaces no verdict', async () => {
    await host.swipeFilms([filmId], 'love');
    await host.vote(filmId, 'hate');
    await host.unvote(filmId);
    await host.endSession();
    assert.deepEqual(
      [(await host.getSession()).myVotes, await getSwipeVerdict(host)],
      [{}, 'love'],
    );
  });

  it('is refused after the finish', async () => {
    await friend.vote(filmId, 'love');
    await host.endSession();
    await assert.rejects(friend.unvote(filmId), { code: 'session_finished' });
  });
});

describe('an outsider', () => {
  it('cannot read, start, end or continue a session', async () => {
    const outsider = await server.signUp();
    await assert.rejects(outsider.get(`/sessions/${session.id}`), { status: 404 });
    for (const action of ['start', 'end', 'next']) {
      await assert.rejects(outsider.post(`/sessions/${session.id}/${action}`), { status: 404 });
    }
  });

  it('cannot vote, and is sent nothing for trying', async () => {
    const socket = await (await server.signUp()).openSocket();
    await assert.rejects(socket.request(buildVoteFrame()), { code: 'not_found' });
    await host.vote(filmId, 'love');
    await socket.request({ type: 'ping' });
    assert.deepEqual(
      socket.events.filter((event) => event.session),
      [],
    );
  });
});

describe('the finish', () => {
  async function playWholeDeck() {
    await host.voteOnAll(filmIds, 'love');
    await friend.voteOnAll(filmIds.slice(0, 15), 'love');
    await friend.voteOnAll(filmIds.slice(15), 'hate');
  }

  it('comes with the last vote, and sends results that equal a fresh fetch', async () => {
    await playWholeDeck();
    const event = await host.socket.waitForEvent('sessionFinished');
    const { loved, clashes, pairs } = event.session.results;
    assert.deepEqual(event.session, await host.getSession());
    assert.deepEqual(loved.toSorted(), filmIds.slice(0, 15).toSorted());
    assert.deepEqual(clashes, filmIds.slice(15));
    assert.deepEqual(pairs, [{ userA: host.id, userB: friend.id, agreement: 75 }]);
  });

  it('picks the loved film that is on a watchlist, and keeps it once it is watched', async () => {
    await friend.swipeFilms([filmIds[9]], 'save');
    await playWholeDeck();
    await friend.put(`/watched/${filmIds[9]}`);
    assert.equal((await host.getSession()).results.pick, filmIds[9]);
  });

  it('ranks the film from whose notice the host ended first', async () => {
    await friend.swipeFilms([filmId], 'save');
    for (const player of [host, friend]) await player.voteOnAll(filmIds.slice(0, 2), 'love');
    const { results } = await host.endSession({ filmId: filmIds[1] });
    assert.deepEqual(results.loved, [filmIds[1], filmId]);
  });

  it('can be forced only by the host', async () => {
    await assert.rejects(friend.endSession(), { status: 403 });
  });

  it("updates the pair's match score", async () => {
    await playWholeDeck();
    await server.runJobs();
    const { rows } = await server.db.query(
      'SELECT score FROM match_pairs WHERE user_id = $1 AND other_id = $2',
      [host.id, friend.id],
    );
    assert.deepEqual(rows, [{ score: 75 }]);
  });

  it('moves the session from the open list to the past results', async () => {
    assert.equal((await host.get('/sessions?state=open')).items[0].id, session.id);
    await host.vote(filmId, 'love');
    await host.endSession();
    assert.deepEqual((await host.get('/sessions?state=open')).items, []);
    assert.equal((await host.get('/sessions?state=finished')).items[0].pick.id, filmId);
  });
});

describe('"20 more"', () => {
  const continueSession = (user) => user.post(`/sessions/${session.id}/next`);

  beforeEach(() => host.endSession());

  it('opens a lobby with the group invited', async () => {
    const { state, hostId, invitees } = await continueSession(friend);
    assert.deepEqual(
      [state, hostId, invitees.map((invitee) => invitee.id)],
      ['lobby', friend.id, [host.id]],
    );
  });

  it('puts two people who ask at once in the same lobby', async () => {
    const [first, second] = await Promise.all([host, friend].map(continueSession));
    assert.equal(first.id, second.id);
  });

  it('repeats no film of the round before', async () => {
    const lobby = await continueSession(host);
    await joinAsPlayer(friend, lobby.code);
    const next = await host.post(`/sessions/${lobby.id}/start`);
    assert.equal(new Set([...filmIds, ...next.filmIds]).size, 40);
  });
});
