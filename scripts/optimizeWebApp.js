// Run by `npm run build`, after `expo export` has written the web app to dist/.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { DISPLAY_FONT } from '../src/theme/tokens.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../dist');
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Declares the font in index.html, so that it loads beside the first script and not after it. */
async function declareFont(fileName) {
  const pagePath = path.join(OUTPUT_DIRECTORY, 'index.html');
  const url = `/${fileName.replaceAll(path.sep, '/')}`;
  const rule = `@font-face { font-family: ${DISPLAY_FONT}; src: url('${url}'); font-display: swap }`;
  const page = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, page.replace('</head>', `<style>${rule}</style></head>`));
}

/** Writes the .br and .gz files that server/http/webApp.js serves. */
async function compressFile(fileName) {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  const content = await readFile(filePath);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${filePath}.${extension}`, await compress(content));
  }
}

const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await declareFont(fileNames.find((name) => name.includes(DISPLAY_FONT)));
await Promise.all(fileNames.filter((name) => /\.(js|ttf)$/.test(name)).map(compressFile));
