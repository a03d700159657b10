// Redraws the posters that the app bundles for its Welcome screen and ads.
// Usage: node dev/tools/drawSamplePosters.js
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { loadStarterFilms } from '../../server/catalogue/starterFilms.js';
import { renderPoster } from '../../server/posters/renderPoster.js';

// Each file in it is named after its film's id.
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets/posters');
const WIDTH = 440;

const films = await loadStarterFilms();
for (const fileName of await readdir(OUTPUT_DIRECTORY)) {
  const film = films.find(({ id }) => fileName === `${id}.webp`);
  const poster = await renderPoster({ title: film.title, design: film.poster });
  await sharp(poster).resize(WIDTH).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
