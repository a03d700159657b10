import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { runTransaction } from '../../server/database/pool.js';
import { leaveAllTribes } from '../../server/tribes/membership.js';
import { fillMissingSearchTexts } from '../../server/tribes/search.js';
import { sendMessage } from '../support/chat.js';
import { setUserStatus } from '../support/people.js';
import { getIds } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';
import { createTribe, inviteToTribe, joinTribe } from '../support/tribes.js';

const server = await startTestServer();
after(() => server.close());

let ana;
let ben;
let cat;

beforeEach(async () => {
  [ana, ben, cat] = [await server.signUp(), await server.signUp(), await server.signUp()];
});

const listIds = async (user, path) => getIds((await user.get(path)).items);
const leaveTribe = (user, tribe) => user.post(`/tribes/${tribe.id}/leave`);

describe('creating a Tribe', () => {
  it('makes the creator its owner and only member', async () => {
    const tribe = await createTribe(ana);
    assert.deepEqual([tribe.ownerId, tribe.memberIds], [ana.id, [ana.id]]);
    assert.deepEqual(await listIds(ana, '/tribes'), [tribe.id]);
  });

  it('needs a name of 3 to 40 characters, of which an emoji is one', async () => {
    const refusal = { status: 400, details: { field: 'name' } };
    await assert.rejects(createTribe(ana, { name: '🦈'.repeat(2) }), refusal);
    await assert.rejects(createTribe(ana, { name: '🦈'.repeat(41) }), refusal);
    await assert.doesNotReject(createTribe(ana, { name: '🦈'.repeat(40) }));
  });
});

describe('finding a Tribe', () => {
  it('searches the names and descriptions of public Tribes, in any letter case', async () => {
    const byName = await createTribe(ana, { name: ana.handle });
    const byDescription = await createTribe(ana, { description: `Run by ${ana.handle}` });
    await createTribe(ana, { name: ana.handle, visibility: 'private' });
    const foundIds = await listIds(ben, `/tribes/public?search=${ana.handle.toUpperCase()}`);
    assert.deepEqual(foundIds, [byDescription.id, byName.id]);
  });

  for (const [search, name] of [
    ["So Bad It's", 'So Bad It’s Good'],
    ['cine', 'Ciné Club'],
    ['\u200BCAFÉ', 'The Cafe Crowd'],
    ['🦖', 'Monster Mash 🦖'],
  ]) {
    it(`finds "${name}" by "${search}"`, async () => {
      const { id } = await createTribe(ana, { name });
      const path = `/tribes/public?search=${encodeURIComponent(search)}`;
      assert.deepEqual(await listIds(ben, path), [id]);
    });
  }

  it('finds a Tribe that was stored without a search text', async () => {
    const { id } = await createTribe(ana, { name: 'Matinée' });
    await server.db.query('UPDATE tribes SET search_text = NULL');
    await fillMissingSearchTexts(server.db);
    assert.deepEqual(await listIds(ben, '/tribes/public?search=matinee'), [id]);
  });

  it('pages from the newest', async () => {
    const [older, newer] = [await createTribe(ana), await createTribe(ana)];
    const { items, nextCursor } = await ben.get('/tribes/public?limit=1');
    const nextIds = await listIds(ben, `/tribes/public?limit=1&cursor=${nextCursor}`);
    assert.deepEqual([...getIds(items), ...nextIds], [newer.id, older.id]);
  });

  it('tells an outsider how many members there are, but not who', async () => {
    const { id } = await createTribe(ana, { members: [ben] });
    const tribe = await cat.get(`/tribes/${id}`);
    assert.deepEqual([tribe.memberCount, tribe.members, tribe.memberIds], [2, [], []]);
  });

  it('fails across a block with the owner', async () => {
    const tribe = await createTribe(ana, { name: ana.handle });
    await ana.put(`/blocks/${ben.id}`);
    assert.deepEqual(await listIds(ben, `/tribes/public?search=${ana.handle}`), []);
    await assert.rejects(joinTribe(ben, tribe), { status: 404 });
  });
});

describe('joining', () => {
  it('makes the members contacts', async () => {
    await createTribe(ana, { members: [ben] });
    const [contact] = (await ben.get('/contacts')).items;
    assert.deepEqual([contact.user.id, contact.relation], [ana.id, 'tribe']);
  });

  it('twice at once adds one member', async () => {
    const tribe = await createTribe(ana);
    await Promise.all([joinTribe(ben, tribe), joinTribe(ben, tribe)]);
    assert.deepEqual((await ana.get(`/tribes/${tribe.id}`)).memberIds, [ana.id, ben.id]);
  });

  it('is announced to the members', async () => {
    const tribe = await createTribe(ana);
    const socket = await ana.openSocket();
    await joinTribe(ben, tribe);
    assert.equal((await socket.waitForEvent('tribeChanged')).tribeId, tribe.id);
  });

  it('does not show two members with a block to each other', async () => {
    await cat.put(`/blocks/${ben.id}`);
    const tribe = await createTribe(ana, { members: [ben, cat] });
    assert.deepEqual((await ben.get(`/tribes/${tribe.id}`)).memberIds, [ana.id, ben.id]);
  });
});

describe('an invitation', () => {
  let tribe;

  beforeEach(async () => {
    tribe = await createTribe(ana, { visibility: 'private' });
    await inviteToTribe(ana, tribe, [ben]);
  });

  it('is listed for the invitee alone', async () => {
    assert.deepEqual(await listIds(ben, '/tribes/invitations'), [tribe.id]);
    assert.deepEqual(await listIds(cat, '/tribes/invitations'), []);
  });

  it('names its sender', async () => {
    const [{ inviter }] = (await ben.get('/tribes/invitations')).items;
    assert.deepEqual(inviter, { id: ana.id, handle: ana.handle, photoUrl: null });
  });

  it('ends when its sender is blocked, also after the Tribe has passed on', async () => {
    await inviteToTribe(ana, tribe, [cat]);
    await joinTribe(cat, tribe);
    await leaveTribe(ana, tribe);
    await ben.put(`/blocks/${ana.id}`);
    assert.deepEqual(await listIds(ben, '/tribes/invitations'), []);
  });

  it('opens a private Tribe once', async () => {
    await joinTribe(ben, tribe);
    await leaveTribe(ben, tribe);
    await assert.rejects(joinTribe(ben, tribe), { status: 404 });
  });

  it('ends when it is declined', async () => {
    await ben.post(`/tribes/${tribe.id}/decline`);
    await assert.rejects(joinTribe(ben, tribe), { status: 404 });
  });

  it('is not stored for a member', async () => {
    await joinTribe(ben, tribe);
    await inviteToTribe(ana, tribe, [ben]);
    assert.deepEqual(await listIds(ben, '/tribes/invitations'), []);
  });

  it('cannot be sent across a block', async () => {
    await cat.put(`/blocks/${ana.id}`);
    await assert.rejects(inviteToTribe(ana, tribe, [cat]), { status: 404 });
  });

  it('is hidden by a later block', async () => {
    await ben.put(`/blocks/${ana.id}`);
    assert.deepEqual(await listIds(ben, '/tribes/invitations'), []);
  });
});

describe('removing a member', () => {
  it('closes a public Tribe to them until they are invited', async () => {
    const tribe = await createTribe(ana, { members: [ben] });
    await ana.delete(`/tribes/${tribe.id}/members/${ben.id}`);
    await assert.rejects(joinTribe(ben, tribe), { status: 404 });
    await inviteToTribe(ana, tribe, [ben]);
    assert.equal((await joinTribe(ben, tribe)).isMember, true);
  });

  it('stays possible after they block the owner, who still sees them listed', async () => {
    const tribe = await createTribe(ana, { members: [ben] });
    await ben.put(`/blocks/${ana.id}`);
    assert.deepEqual((await ana.get(`/tribes/${tribe.id}`)).memberIds, [ana.id, ben.id]);
    await assert.doesNotReject(ana.delete(`/tribes/${tribe.id}/members/${ben.id}`));
  });

  it('is refused for the owner', async () => {
    const tribe = await createTribe(ana);
    await assert.rejects(ana.delete(`/tribes/${tribe.id}/members/${ana.id}`), { status: 400 });
  });

  it('is refused for someone who is not a member', async () => {
    const tribe = await createTribe(ana);
    await assert.rejects(ana.delete(`/tribes/${tribe.id}/members/${ben.id}`), { status: 404 });
  });
});

describe('leaving', () => {
  it("passes an owner's Tribe to its longest-standing member", async () => {
    const tribe = await createTribe(ana, { members: [cat, ben] });
    await leaveTribe(ana, tribe);
    assert.equal((await ben.get(`/tribes/${tribe.id}`)).ownerId, cat.id);
  });

  it('does not pass a Tribe to a suspended member', async () => {
    const tribe = await createTribe(ana, { members: [cat, ben] });
    await setUserStatus(server.db, cat, 'suspended');
    await leaveTribe(ana, tribe);
    assert.equal((await ben.get(`/tribes/${tribe.id}`)).ownerId, ben.id);
  });

  it('deletes the Tribe and its chat when all members leave at once', async () => {
    const tribe = await createTribe(ana, { members: [ben, cat] });
    const { id } = await sendMessage(ana, tribe.threadId, 'Bye');
    await Promise.all([ana, ben, cat].map((user) => leaveTribe(user, tribe)));
    await assert.rejects(ana.get(`/tribes/${tribe.id}`), { status: 404 });
    assert.equal((await server.db.query('SELECT FROM messages WHERE id = $1', [id])).rowCount, 0);
  });
});

describe('leaveAllTribes', () => {
  it('ends every membership and invitation of an account that is being deleted', async () => {
    const sharedTribe = await createTribe(ana, { members: [ben] });
    await createTribe(ana);
    await inviteToTribe(cat, await createTribe(cat), [ana]);
    await runTransaction(server.db, async (db) => {
      await setUserStatus(db, ana, 'deletionPending');
      await leaveAllTribes(db, ana.id);
    });
    const { rowCount } = await server.db.query(
      `SELECT FROM tribe_members WHERE user_id = $1
       UNION ALL SELECT FROM tribe_invitations WHERE user_id = $1`,
      [ana.id],
    );
    assert.equal(rowCount, 0);
    assert.equal((await ben.get(`/tribes/${sharedTribe.id}`)).ownerId, ben.id);
  });
});

describe('a removed member', () => {
  it('is told of the removal when they ask for the Tribe', async () => {
    const { id } = await createTribe(ana, { members: [ben] });
    await ana.delete(`/tribes/${id}/members/${ben.id}`);
    await assert.rejects(ben.get(`/tribes/${id}`), { status: 404, details: { isRemoved: true } });
  });
});
