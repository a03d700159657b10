import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { MAX_UPCOMING_PARTIES } from '../../rules/tribes.js';
import { startTestServer } from '../support/testServer.js';
import { createTribe, scheduleParty } from '../support/tribes.js';

const server = await startTestServer();
after(() => server.close());

let owner;
let member;
let tribe;

beforeEach(async () => {
  [owner, member] = [await server.signUp(), await server.signUp()];
  tribe = await createTribe(owner, { members: [member] });
});

const getTimeFromNow = (milliseconds) => addMilliseconds(server.clock.now(), milliseconds);
const scheduleOwnParty = (details) => scheduleParty(server, owner, tribe, details);
const listParties = async (user) => (await user.get(`/tribes/${tribe.id}/parties`)).items;

function sendRsvp(user, party, answer) {
  return user.put(`/tribes/${tribe.id}/parties/${party.id}/rsvp`, { answer });
}

describe('a watch party', () => {
  it('is listed for members, soonest first', async () => {
    const later = await scheduleOwnParty({ startsAt: getTimeFromNow(2 * DAY_MS) });
    const sooner = await scheduleOwnParty({ startsAt: getTimeFromNow(DAY_MS) });
    assert.deepEqual(await listParties(member), [sooner, later]);
  });

  it('stores a time with an offset as an instant', async () => {
    const date = getTimeFromNow(3 * DAY_MS)
      .toISOString()
      .slice(0, 10);
    const party = await scheduleOwnParty({ startsAt: `${date}T20:00:00+09:00` });
    assert.equal(party.startsAt, `${date}T11:00:00.000Z`);
  });

  it('must start within the coming year', async () => {
    const refusal = { status: 400, details: { field: 'startsAt' } };
    await assert.rejects(scheduleOwnParty({ startsAt: getTimeFromNow(-MINUTE_MS) }), refusal);
    await assert.rejects(scheduleOwnParty({ startsAt: getTimeFromNow(400 * DAY_MS) }), refusal);
  });

  it('needs a film from the catalogue', async () => {
    await assert.rejects(scheduleOwnParty({ filmId: 'no-such-film' }), { status: 404 });
  });

  it('is listed until four hours after its start', async () => {
    await scheduleOwnParty({ startsAt: getTimeFromNow(MINUTE_MS) });
    await server.advanceTime(3 * HOUR_MS);
    assert.equal((await listParties(member)).length, 1);
    await server.advanceTime(2 * HOUR_MS);
    assert.deepEqual(await listParties(member), []);
  });

  it('can be cancelled by the owner', async () => {
    const party = await scheduleOwnParty();
    await sendRsvp(member, party, 'yes');
    await owner.delete(`/tribes/${tribe.id}/parties/${party.id}`);
    assert.deepEqual(await listParties(member), []);
  });

  it('is refused past the limit on upcoming parties, also in a race', async () => {
    const attempts = Array.from({ length: MAX_UPCOMING_PARTIES + 2 }, () => scheduleOwnParty());
    await Promise.allSettled(attempts);
    assert.equal((await listParties(member)).length, MAX_UPCOMING_PARTIES);
  });

  it("cannot be reached through another Tribe's path", async () => {
    const otherOwner = await server.signUp();
    const party = await scheduleParty(server, otherOwner, await createTribe(otherOwner));
    await assert.rejects(sendRsvp(owner, party, 'yes'), { status: 404 });
    await assert.rejects(owner.delete(`/tribes/${tribe.id}/parties/${party.id}`), { status: 404 });
  });
});

describe('an RSVP', () => {
  it("replaces the member's earlier answer", async () => {
    const party = await scheduleOwnParty();
    await sendRsvp(owner, party, 'yes');
    await sendRsvp(member, party, 'no');
    await sendRsvp(member, party, 'maybe');
    const [{ rsvps }] = await listParties(owner);
    assert.deepEqual(rsvps, { [owner.id]: 'yes', [member.id]: 'maybe' });
  });

  it('is yes, no or maybe', async () => {
    await assert.rejects(sendRsvp(member, await scheduleOwnParty(), 'never'), { status: 400 });
  });

  it('ends with the membership', async () => {
    await sendRsvp(member, await scheduleOwnParty(), 'yes');
    await member.post(`/tribes/${tribe.id}/leave`);
    const [{ rsvps }] = await listParties(owner);
    assert.deepEqual(rsvps, {});
  });
});
