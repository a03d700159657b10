import { createExportWorker } from './exportWorker.js';
import { createHistoryImportRoutes } from './routes.js';

export function createHistoryImportFeature(context) {
  const exportWorker = createExportWorker();
  return {
    accountRoutes: createHistoryImportRoutes({ ...context, exportWorker }),
    stop: exportWorker.close,
  };
}
