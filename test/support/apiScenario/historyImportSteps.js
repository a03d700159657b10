import { buildExportForm, buildRatingsFile } from '../exportFiles.js';

export async function runHistoryImportSteps({ call, user }) {
  const [{ title, year }] = (await user.get('/films')).items;
  const body = buildExportForm(buildRatingsFile([{ title, year, rating: 5 }]));
  const { id: importId } = await call(user, 'POST /me/import', { body });
  await call(user, 'GET /me/import');
  await call(user, 'DELETE /me/import/:importId', { params: { importId } });
}
