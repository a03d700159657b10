import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { MAX_EXPORT_BYTES } from '../../rules/historyImport.js';
import { chooseExportFile } from '../../src/services/chooseExportFile';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// On a phone, the cached copy has a random name, and Android may know no type.
const ASSET = { uri: 'file:///cache/1f3a.csv', name: 'watched (1).csv', size: 100, mimeType: null };

async function chooseFile(pickerResult, routes) {
  getDocumentAsync.mockResolvedValue(pickerResult);
  const app = await renderApp({
    path: '/app/import',
    routes: { 'GET /me/import': { lastImport: null }, ...routes },
  });
  await pressButton('Choose a file');
  return app;
}

describe('chooseExportFile', () => {
  it("gives the upload the file's own name and a type", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
    expect(await chooseExportFile()).toEqual({
      uri: ASSET.uri,
      name: ASSET.name,
      type: 'application/octet-stream',
    });
  });

  it('resolves to null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await chooseExportFile()).toBeNull();
  });
});

describe('the "Bring your films" screen', () => {
  it('shows progress while the file is sent', async () => {
    await chooseFile({ assets: [ASSET] }, { 'POST /me/import': () => new Promise(() => {}) });
    expect(
      await screen.findByRole('progressbar', { name: 'Sending your file…' }),
    ).toBeOnTheScreen();
  });

  it('refuses an oversized file without sending it', async () => {
    const { rest } = await chooseFile({ assets: [{ ...ASSET, size: MAX_EXPORT_BYTES + 1 }] });
    await screen.findByText(/over 10 MB/);
    expect(rest.listBodies('POST /me/import')).toEqual([]);
  });
});
