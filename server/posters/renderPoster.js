import sharp from 'sharp';
import { POSTER_HEIGHT, POSTER_WIDTH } from './geometry.js';
import { LAYOUTS } from './layouts.js';
import { drawTitle } from './lettering.js';

/**
 * @typedef {object} PosterDesign
 * @property {string} motif The name of a game-icons icon.
 * @property {string} layout A key of LAYOUTS.
 * @property {string} font A key of FONTS.
 * @property {string} background A hex colour, as are `accent` and `foreground`.
 * @property {string} accent Fills the layout's shapes.
 * @property {string} foreground Fills the title, and the motif in every layout except `disc`.
 */

/**
 * @param {{ title: string, design: PosterDesign }} poster
 * @returns {Promise<Buffer>} A WebP image.
 */
export async function renderPoster({ title, design }) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${POSTER_WIDTH}" height="${POSTER_HEIGHT}">
      <rect width="100%" height="100%" fill="${design.background}"/>
      ${LAYOUTS[design.layout](design)}
      ${await drawTitle(title, design)}
    </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().webp({ quality: 86, effort: 2 }).toBuffer();
}
