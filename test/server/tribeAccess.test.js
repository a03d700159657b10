import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { startTestServer } from '../support/testServer.js';
import { createTribe, scheduleParty } from '../support/tribes.js';

const server = await startTestServer();
after(() => server.close());

const [owner, member, stranger] = [
  await server.signUp(),
  await server.signUp(),
  await server.signUp(),
];

/** Returns a valid request for each route of a new Tribe, with the lowest role that may send it. */
async function buildRequests(visibility) {
  const tribe = await createTribe(owner, { visibility, members: [member] });
  const { id: partyId, filmId, startsAt } = await scheduleParty(server, owner, tribe);
  return [
    ['viewer', 'GET', ''],
    ['viewer', 'POST', '/join'],
    ['viewer', 'POST', '/decline'],
    ['member', 'POST', '/leave'],
    ['member', 'GET', '/parties'],
    ['member', 'PUT', '/parties/:partyId/rsvp', { answer: 'yes' }],
    ['owner', 'POST', '/invitations', { inviteeIds: [stranger.id] }],
    ['owner', 'DELETE', '/members/:userId'],
    ['owner', 'POST', '/parties', { filmId, startsAt }],
    ['owner', 'DELETE', '/parties/:partyId'],
  ].map(([role, method, pattern, body]) => {
    const suffix = pattern.replace(':partyId', partyId).replace(':userId', member.id);
    return {
      role,
      route: `${method} /tribes/:id${pattern}`,
      sendAs: (user) => user.request(method, `/tribes/${tribe.id}${suffix}`, body),
    };
  });
}

const privateRequests = await buildRequests('private');
const publicRequests = await buildRequests('public');

describe('a stranger to a private Tribe', () => {
  for (const { route, sendAs } of privateRequests) {
    it(`gets 404 from ${route}`, () => assert.rejects(sendAs(stranger), { status: 404 }));
  }
});

describe('a stranger to a public Tribe', () => {
  for (const { route, sendAs } of publicRequests.filter(({ role }) => role !== 'viewer')) {
    it(`gets 403 from ${route}`, () => assert.rejects(sendAs(stranger), { status: 403 }));
  }
});

describe('a member who is not the owner', () => {
  for (const { route, sendAs } of publicRequests.filter(({ role }) => role === 'owner')) {
    it(`gets 403 from ${route}`, () => assert.rejects(sendAs(member), { status: 403 }));
  }
});

describe('a request without a token', () => {
  for (const [method, path] of [
    ['GET', '/tribes'],
    ['POST', '/tribes'],
    ['GET', '/tribes/public'],
    ['GET', '/tribes/invitations'],
  ]) {
    it(`gets 401 from ${method} ${path}`, () =>
      assert.rejects(server.anonymousClient.request(method, path), { status: 401 }));
  }
});
