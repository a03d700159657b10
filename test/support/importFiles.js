import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates a temporary directory for files to import. */
export async function createImportDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'thumbwar-import-'));

  async function writeImportFile(extension, content) {
    const filePath = path.join(directory, `${randomUUID()}.${extension}`);
    await writeFile(filePath, content);
    return filePath;
  }

  return {
    writeCsv: (content) => writeImportFile('csv', content),
    writeJson: (value) => writeImportFile('json', JSON.stringify(value)),
    remove: () => rm(directory, { recursive: true }),
  };
}
