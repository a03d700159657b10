import { Router } from 'express';
import { readMarkSchema } from '../../rules/schemas/chat.js';
import { idSchema } from '../../rules/schemas/common.js';
import { createPageQuerySchema } from '../http/pagination.js';
import { parseInput, parsePathParameter } from '../platform/parseInput.js';
import { getMessagePage } from './messages.js';
import { countUnreadThreads } from './threadQueries.js';
import {
  getThreadPage,
  markThreadRead,
  openDirectThread,
  requireReadableThread,
} from './threads.js';

const pageQuerySchema = createPageQuerySchema(idSchema);

const parseThreadId = (request) => parsePathParameter(idSchema, request.params.threadId);

export function createChatRoutes(context) {
  const { db } = context;
  const router = Router();

  router.get('/threads', async (request, response) => {
    const pageQuery = parseInput(pageQuerySchema, request.query);
    response.json(await getThreadPage(db, request.user.id, pageQuery));
  });

  router.get('/threads/unread', async (request, response) => {
    response.json({ count: await countUnreadThreads(db, request.user.id) });
  });

  router.put('/threads/direct/:userId', async (request, response) => {
    const otherId = parsePathParameter(idSchema, request.params.userId);
    response.json(await openDirectThread(context, request.user.id, otherId));
  });

  router.get('/threads/:threadId', async (request, response) => {
    response.json(await requireReadableThread(db, request.user.id, parseThreadId(request)));
  });

  router.get('/threads/:threadId/messages', async (request, response) => {
    const pageQuery = parseInput(pageQuerySchema, request.query);
    response.json(await getMessagePage(db, request.user.id, parseThreadId(request), pageQuery));
  });

  router.post('/threads/:threadId/read', async (request, response) => {
    const { messageId } = parseInput(readMarkSchema, request.body);
    await markThreadRead(context, request.user.id, parseThreadId(request), messageId);
    response.status(204).end();
  });

  return router;
}
