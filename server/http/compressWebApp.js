// Run by `npm run build`: writes the .br and .gz files that webApp.js serves.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../../dist');
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function compressFile(filePath) {
  const content = await readFile(filePath);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${filePath}.${extension}`, await compress(content));
  }
}

const fileNames = await readdir(WEB_DIRECTORY, { recursive: true });
const compressibleNames = fileNames.filter((name) => /\.(js|ttf)$/.test(name));
await Promise.all(compressibleNames.map((name) => compressFile(path.join(WEB_DIRECTORY, name))));
