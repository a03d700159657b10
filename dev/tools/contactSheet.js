// Renders the posters of catalogue files onto PNG sheets of 40, each labelled with its motif.
//
//   node dev/tools/contactSheet.js OUTPUT_DIRECTORY FILE.json [FILE.json ...]
//
// Each FILE is a JSON array of films. A film without `poster` gets its genre's fallback design.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { program } from 'commander';
import satori from 'satori';
import sharp from 'sharp';
import { createFallbackDesign } from '../../server/posters/fallbackDesign.js';
import { SATORI_FONTS } from '../../server/posters/fonts.js';
import { renderPoster } from '../../server/posters/renderPoster.js';

const COLUMN_COUNT = 10;
const POSTERS_PER_SHEET = 40;
const THUMBNAIL = { width: 192, height: 288 };
const LABEL_HEIGHT = 22;
const GAP = 8;
const CELL = { width: THUMBNAIL.width + GAP, height: THUMBNAIL.height + LABEL_HEIGHT + GAP };

async function drawLabel(text) {
  const style = { color: '#f2ede2', fontFamily: 'josefin', fontSize: 15, paddingTop: 5 };
  const svg = await satori(
    { type: 'div', props: { style, children: text } },
    { width: THUMBNAIL.width, height: LABEL_HEIGHT, fonts: SATORI_FONTS },
  );
  return Buffer.from(svg);
}

async function drawCell(film, index) {
  const design = film.poster ?? createFallbackDesign(film);
  const poster = await renderPoster({ title: film.title, design });
  const left = GAP + (index % COLUMN_COUNT) * CELL.width;
  const top = GAP + Math.floor(index / COLUMN_COUNT) * CELL.height;
  return [
    { input: await sharp(poster).resize(THUMBNAIL).png().toBuffer(), left, top },
    { input: await drawLabel(design.motif), left, top: top + THUMBNAIL.height },
  ];
}

async function writeSheet(films, outputPath) {
  const cells = await Promise.all(films.map(drawCell));
  const width = GAP + COLUMN_COUNT * CELL.width;
  const height = GAP + Math.ceil(films.length / COLUMN_COUNT) * CELL.height;
  await sharp({ create: { width, height, channels: 3, background: '#14121a' } })
    .composite(cells.flat())
    .toFile(outputPath);
}

async function writeSheets(outputDirectory, inputPaths) {
  await mkdir(outputDirectory, { recursive: true });
  for (const inputPath of inputPaths) {
    const films = JSON.parse(await readFile(inputPath, 'utf8'));
    for (let start = 0; start < films.length; start += POSTERS_PER_SHEET) {
      const sheetNumber = String(start / POSTERS_PER_SHEET + 1).padStart(2, '0');
      const fileName = `${path.parse(inputPath).name}-${sheetNumber}.png`;
      const outputPath = path.join(outputDirectory, fileName);
      await writeSheet(films.slice(start, start + POSTERS_PER_SHEET), outputPath);
      console.log(outputPath);
    }
  }
}

await program
  .argument('<output-directory>')
  .argument('<files...>')
  .action(writeSheets)
  .parseAsync();
