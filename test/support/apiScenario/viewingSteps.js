export async function runViewingSteps({ call, user, friend }) {
  const [group] = (await call(user, 'GET /session-groups')).items;
  const { id: sessionId, code } = await call(user, 'POST /sessions/:sessionId/repeat', {
    params: { sessionId: group.sessionId },
  });
  const params = { sessionId };
  await call(friend, 'POST /sessions/join', { body: { code } });
  const [filmId] = (await call(user, 'POST /sessions/:sessionId/start', { params })).filmIds;
  for (const voter of [user, friend]) {
    await call(voter, 'FRAME vote', { body: { sessionId, filmId, verdict: 'love' } });
  }
  await call(user, 'POST /sessions/:sessionId/end', { params, body: {} });

  const query = { companionIds: friend.id };
  await call(user, 'GET /companions');
  await call(user, 'GET /shared-films/wanted', { query });
  const { id: viewingId } = await call(user, 'POST /viewings', {
    body: { filmId, companionIds: [friend.id] },
  });
  await call(friend, 'GET /viewings');
  await call(friend, 'PUT /viewings/:viewingId/outcome', {
    params: { viewingId },
    body: { outcome: 'watched' },
  });
  await call(user, 'GET /shared-films/watched', { query });
  await call(user, 'DELETE /viewings/:viewingId', { params: { viewingId } });
}
