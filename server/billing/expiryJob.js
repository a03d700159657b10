import { SECOND_MS } from '../../rules/time.js';
import { listUserIdsWithExpiredPlan } from './queries.js';

/** Sends `resync` to this server's sockets of users whose plan has expired since the last run. */
export function createExpiryJob({ db, clock, connections }) {
  let lastRunAt = clock.now();

  async function notifyOfExpiredPlans() {
    const now = clock.now();
    const userIds = await listUserIdsWithExpiredPlan(db, { after: lastRunAt, until: now });
    for (const userId of userIds) connections.sendToUser(userId, { type: 'resync' });
    lastRunAt = now;
  }

  return { name: 'notify of expired plans', intervalMs: 5 * SECOND_MS, run: notifyOfExpiredPlans };
}
