import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { MINUTE_MS } from '../../rules/time.js';
import { startGuestSession } from '../support/guests.js';
import { startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';
import {
  chooseFromShelf,
  listViewings,
  NIGHT_MS,
  playAndChoose,
  saveOutcome,
} from '../support/viewings.js';

const server = await startTestServer();
after(() => server.close());

let host;
let friend;
let outsider;
let session;
let film;
let lovedIds;

const listFilmIds = async (user) => (await listViewings(user)).map((viewing) => viewing.film.id);
const getChosenAt = async () => (await host.get(`/sessions/${session.id}`)).chosenAt;

beforeEach(async () => {
  [host, friend, outsider] = await signUpUsers(server, 3);
  ({ session, film, lovedIds } = await playAndChoose([host, friend]));
});

describe('a chosen pick', () => {
  it('is a viewing for the other participant, with its chooser', async () => {
    const [viewing] = await listViewings(friend);
    assert.deepEqual([viewing.film.id, viewing.chooser.id], [film.id, host.id]);
  });

  it('is a viewing when the host ends the session with it', async () => {
    const { players, filmIds } = await startSession([host, outsider]);
    await players[0].vote(filmIds[0], 'love');
    await players[0].endSession({ filmId: filmIds[0] });
    assert.deepEqual(await listFilmIds(outsider), [filmIds[0]]);
  });

  it('has not ended a minute before its running time has passed', async () => {
    server.clock.advance((film.runtime - 1) * MINUTE_MS);
    assert.equal((await listViewings(friend))[0].hasEnded, false);
  });

  it('has ended once its running time has passed', async () => {
    server.clock.advance(film.runtime * MINUTE_MS);
    assert.equal((await listViewings(friend))[0].hasEnded, true);
  });
});

describe('a second choice', () => {
  it('in the same session replaces the first', async () => {
    await friend.post(`/sessions/${session.id}/pick`, { filmId: lovedIds[1] });
    assert.deepEqual(await listFilmIds(host), [lovedIds[1]]);
  });

  it('from the shelf replaces the first', async () => {
    await chooseFromShelf(friend, [host], lovedIds[1]);
    assert.deepEqual(await listFilmIds(host), [lovedIds[1]]);
  });

  it('resets chosenAt of the session whose pick it replaces', async () => {
    await chooseFromShelf(friend, [host], lovedIds[1]);
    assert.equal(await getChosenAt(), null);
  });

  it('keeps a first one that is more than half over', async () => {
    server.clock.advance(0.6 * film.runtime * MINUTE_MS);
    await chooseFromShelf(friend, [host], lovedIds[1]);
    assert.deepEqual(await listFilmIds(host), [lovedIds[1], film.id]);
  });

  it("on a later night leaves the earlier session's pick alone", async () => {
    const expected = await host.get(`/sessions/${session.id}`);
    server.clock.advance(NIGHT_MS);
    await chooseFromShelf(friend, [host], lovedIds[1]);
    assert.deepEqual(await host.get(`/sessions/${session.id}`), expected);
  });

  it('with other people keeps the first', async () => {
    const other = await playAndChoose([outsider, friend], { source: 'genre', genre: 'Western' });
    assert.deepEqual(await listFilmIds(friend), [other.film.id, film.id]);
  });

  it('of the same film on a later night is asked about once', async () => {
    server.clock.advance(NIGHT_MS);
    await host.post(`/sessions/${session.id}/pick`, { filmId: film.id });
    await saveOutcome(friend, 'watched');
    assert.deepEqual(await listFilmIds(friend), []);
  });

  it('by both at once leaves one viewing', async () => {
    await Promise.allSettled([
      chooseFromShelf(host, [friend], lovedIds[1]),
      chooseFromShelf(friend, [host], lovedIds[2]),
    ]);
    assert.equal((await listViewings(host)).length, 1);
  });
});

describe('a choice from the shelf', () => {
  it("is sent to the other person's sockets", async () => {
    const socket = await friend.openSocket();
    const viewing = await chooseFromShelf(host, [friend], lovedIds[1]);
    assert.equal((await socket.waitForEvent('viewingsChanged')).chosenViewingId, viewing.id);
  });

  it('changes nothing when it is repeated', async () => {
    const viewing = await chooseFromShelf(host, [friend], lovedIds[1]);
    assert.deepEqual(await chooseFromShelf(host, [friend], lovedIds[1]), viewing);
  });

  it('is refused for a film that is not on the shelf', async () => {
    await assert.rejects(chooseFromShelf(host, [friend], session.filmIds.at(-1)), { status: 409 });
  });

  it('is refused with someone who was not in the session', async () => {
    await assert.rejects(chooseFromShelf(host, [friend, outsider], lovedIds[1]), { status: 409 });
  });
});

describe('cancelling a viewing', () => {
  const cancelAs = async (user) => user.delete(`/viewings/${(await listViewings(host))[0].id}`);

  it('removes it for everyone', async () => {
    await cancelAs(friend);
    assert.deepEqual(await listFilmIds(host), []);
  });

  it('resets chosenAt of its session', async () => {
    await cancelAs(friend);
    assert.equal(await getChosenAt(), null);
  });

  it('does nothing once it has ended', async () => {
    server.clock.advance(NIGHT_MS);
    await cancelAs(friend);
    assert.deepEqual(await listFilmIds(host), [film.id]);
  });

  it('does nothing for an outsider', async () => {
    await cancelAs(outsider);
    assert.deepEqual(await listFilmIds(host), [film.id]);
  });
});

describe('an outcome', () => {
  it('closes the viewing for that user alone', async () => {
    await saveOutcome(host, 'watched');
    assert.deepEqual([await listFilmIds(host), await listFilmIds(friend)], [[], [film.id]]);
  });

  it("is announced to the user's other devices", async () => {
    const socket = await host.openSocket();
    await saveOutcome(host, 'dismissed');
    assert.deepEqual(await socket.waitForEvent('viewingsChanged'), { type: 'viewingsChanged' });
  });

  it('of null reopens the viewing', async () => {
    const [{ id }] = await listViewings(host);
    await saveOutcome(host, 'watched');
    await host.put(`/viewings/${id}/outcome`, { outcome: null });
    assert.deepEqual(await listFilmIds(host), [film.id]);
  });

  it('is refused from an outsider', async () => {
    const [{ id }] = await listViewings(host);
    const request = outsider.put(`/viewings/${id}/outcome`, { outcome: 'watched' });
    await assert.rejects(request, { status: 404 });
  });
});

describe('a block', () => {
  it('hides the viewing from both', async () => {
    await friend.put(`/blocks/${host.id}`);
    assert.deepEqual([await listFilmIds(host), await listFilmIds(friend)], [[], []]);
  });

  it("keeps the blocked user's later picks from the blocker", async () => {
    await friend.put(`/blocks/${host.id}`);
    await host.post(`/sessions/${session.id}/pick`, { filmId: lovedIds[1] });
    assert.deepEqual(await listFilmIds(friend), []);
  });
});

describe("a guest's viewing", () => {
  it('moves to the account that the guest signs in to', async () => {
    const { session: played, host: member, guest } = await startGuestSession(server);
    const [filmId] = played.filmIds;
    await guest.vote(filmId, 'love');
    await member.endSession({ filmId });
    const { email } = outsider;
    await guest.post('/auth/code', { email });
    await guest.post('/auth/login', { email, code: server.mailbox.readCode(email) });
    assert.deepEqual(await listFilmIds(outsider), [filmId]);
  });
});
