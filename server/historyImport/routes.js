import querystring from 'node:querystring';
import { Router } from 'express';
import { EXPORT_TOO_LARGE_MESSAGE, MAX_EXPORT_BYTES } from '../../rules/historyImport.js';
import { idSchema } from '../../rules/schemas/common.js';
import { HOUR_MS } from '../../rules/time.js';
import { createUploadReader } from '../http/uploads.js';
import { parsePathParameter } from '../platform/parseInput.js';
import { createSharedRateLimit } from '../platform/rateLimits.js';
import { createWorkQueue } from '../platform/workQueue.js';
import { importHistory, undoImport } from './actions.js';
import { findLastImport } from './queries.js';

const IMPORT_LIMIT = { name: 'history-imports', limit: 60, windowMs: HOUR_MS };
// One import can be in the worker thread while another is being stored.
const MAX_CONCURRENT_IMPORTS = 2;

const readUpload = createUploadReader({
  fieldName: 'file',
  maxBytes: MAX_EXPORT_BYTES,
  tooLargeMessage: EXPORT_TOO_LARGE_MESSAGE,
});

export function createHistoryImportRoutes(context) {
  const router = Router();
  const importLimit = createSharedRateLimit(context.db, IMPORT_LIMIT);
  const importQueue = createWorkQueue({ concurrency: MAX_CONCURRENT_IMPORTS });

  router.post('/me/import', async (request, response) => {
    const userId = request.user.id;
    await importLimit.consume(userId);
    const { name, bytes } = await readUpload(request, response);
    // React Native percent-encodes a file's name.
    const file = { name: querystring.unescape(name), bytes };
    response.json(await importQueue.runTask(userId, () => importHistory(context, userId, file)));
  });

  router.get('/me/import', async (request, response) => {
    response.json({ lastImport: (await findLastImport(context.db, request.user.id)) ?? null });
  });

  router.delete('/me/import/:importId', async (request, response) => {
    const userId = request.user.id;
    const importId = parsePathParameter(idSchema, request.params.importId);
    await importQueue.runTask(userId, () => undoImport(context, userId, importId));
    response.status(204).end();
  });

  return router;
}
