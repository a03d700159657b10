import { Router } from 'express';
import { AppError } from '../../rules/errors.js';
import { idSchema } from '../../rules/schemas/common.js';
import { decisionSchema, reportSchema } from '../../rules/schemas/moderation.js';
import { HOUR_MS } from '../../rules/time.js';
import { buildPage, createPageQuerySchema } from '../http/pagination.js';
import { parseInput } from '../platform/parseInput.js';
import { createLocalRateLimit } from '../platform/rateLimits.js';
import { applyDecision, createReport } from './actions.js';
import { listQueueEntries } from './queueQueries.js';

const REPORT_LIMIT = { limit: 30, windowMs: HOUR_MS };

const queueQuerySchema = createPageQuerySchema(idSchema);

function requireModerator(request, _response, next) {
  if (!request.user.isModerator) throw new AppError('forbidden', 'That is for moderators only.');
  next();
}

export function createModerationRoutes(context) {
  const router = Router();
  const reportLimit = createLocalRateLimit(REPORT_LIMIT);

  router.post('/reports', async (request, response) => {
    const report = parseInput(reportSchema, request.body);
    await reportLimit.consume(request.user.id);
    await createReport(context, request.user.id, report);
    response.status(204).end();
  });

  router.get('/moderation/queue', requireModerator, async (request, response) => {
    const { cursor, limit } = parseInput(queueQuerySchema, request.query);
    const range = { afterId: cursor, limit: limit + 1 };
    const entries = await listQueueEntries(context.db, request.user.id, range);
    response.json(buildPage(entries, limit, (entry) => entry.id));
  });

  router.post('/moderation/decisions', requireModerator, async (request, response) => {
    await applyDecision(context, request.user.id, parseInput(decisionSchema, request.body));
    response.status(204).end();
  });

  return router;
}
