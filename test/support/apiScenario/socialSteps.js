import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../rules/time.js';

export async function runTakeSteps({ call, user, friend }) {
  const [{ id: filmId }] = (await friend.get('/films')).items;
  const { id: takeId } = await call(friend, 'POST /films/:filmId/takes', {
    params: { filmId },
    body: { verdict: 'love', text: 'Better than its reviews.', spoiler: false },
  });
  const params = { takeId };
  await call(user, 'GET /films/:filmId/takes', { params: { filmId } });
  await call(user, 'GET /takes/:takeId', { params });
  await call(user, 'PUT /takes/:takeId/vote', { params, body: { value: 1 } });
  await call(friend, 'PUT /takes/:takeId/pin', { params });
  await call(friend, 'DELETE /takes/:takeId/pin', { params });
  for (const list of ['controversial', 'top-rated', 'most-debated']) {
    await call(user, `GET /vault/${list}`, { query: { genre: 'Drama', period: 'week' } });
  }

  const target = { targetType: 'take', targetId: takeId };
  await call(user, 'POST /reports', { body: { ...target, reason: 'Spam' } });
  await call(user, 'GET /moderation/queue');
  await call(user, 'POST /moderation/decisions', { body: { ...target, action: 'dismiss' } });
  await call(friend, 'DELETE /takes/:takeId', { params });
}

export async function runChatSteps({ call, user, friend }) {
  const { id: threadId } = await call(user, 'PUT /threads/direct/:userId', {
    params: { userId: friend.id },
  });
  const message = await call(user, 'FRAME message', {
    body: { threadId, text: 'Hello', photoUrl: null, clientId: randomUUID() },
  });
  const params = { threadId };
  await call(friend, 'GET /threads');
  await call(friend, 'GET /threads/unread');
  await call(friend, 'GET /threads/:threadId', { params });
  await call(friend, 'GET /threads/:threadId/messages', { params });
  await call(friend, 'POST /threads/:threadId/read', { params, body: { messageId: message.id } });
}

export async function runTribeSteps({ call, user, friend, stranger }) {
  const { id: tribeId } = await call(user, 'POST /tribes', {
    body: { name: 'Night Owls', description: 'Late films', visibility: 'public' },
  });
  const params = { tribeId };
  await call(user, 'POST /tribes/:tribeId/invitations', {
    params,
    body: { inviteeIds: [stranger.id] },
  });
  await call(stranger, 'GET /tribes/invitations');
  await call(stranger, 'POST /tribes/:tribeId/decline', { params });
  await call(friend, 'GET /tribes/public', { query: { search: 'owl' } });
  await call(friend, 'POST /tribes/:tribeId/join', { params });
  await call(friend, 'GET /tribes');
  await call(friend, 'GET /tribes/:tribeId', { params });

  const [{ id: filmId }] = (await user.get('/films')).items;
  const startsAt = new Date(Date.now() + DAY_MS).toISOString();
  const party = await call(user, 'POST /tribes/:tribeId/parties', {
    params,
    body: { filmId, startsAt },
  });
  const partyParams = { tribeId, partyId: party.id };
  await call(friend, 'PUT /tribes/:tribeId/parties/:partyId/rsvp', {
    params: partyParams,
    body: { answer: 'yes' },
  });
  await call(friend, 'GET /tribes/:tribeId/parties', { params });
  await call(user, 'DELETE /tribes/:tribeId/parties/:partyId', { params: partyParams });
  await call(user, 'DELETE /tribes/:tribeId/members/:userId', {
    params: { tribeId, userId: friend.id },
  });
  await call(user, 'POST /tribes/:tribeId/leave', { params });
}
