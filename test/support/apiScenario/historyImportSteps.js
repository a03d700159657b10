import { buildExportForm, buildRatingsFile, JAWS } from '../exportFiles.js';

export async function runHistoryImportSteps({ call, user }) {
  const body = buildExportForm(buildRatingsFile([{ ...JAWS, rating: 5 }]));
  const { id: importId } = await call(user, 'POST /me/import', { body });
  await call(user, 'GET /me/import');
  await call(user, 'DELETE /me/import/:importId', { params: { importId } });
}
