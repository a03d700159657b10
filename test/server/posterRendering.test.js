import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { GENRES } from '../../rules/genres.js';
import { createFallbackDesign } from '../../server/posters/fallbackDesign.js';
import { FONTS } from '../../server/posters/fonts.js';
import { TITLE_BOX } from '../../server/posters/geometry.js';
import { LAYOUTS } from '../../server/posters/layouts.js';
import { drawTitle } from '../../server/posters/lettering.js';
import { fitLines } from '../../server/posters/lineBreaking.js';
import { renderPoster } from '../../server/posters/renderPoster.js';
import { posterDesignSchema } from '../support/posterDesigns.js';

// TITLE_BOX plus room for accents and descenders. The highest motif starts at y = 248.
const SAFE_AREA = { left: 52, top: 24, right: 548, bottom: 244 };

const DESIGN = {
  motif: 'shark-fin',
  layout: 'waves',
  font: 'anton',
  background: '#f1e3c8',
  accent: '#0d5c82',
  foreground: '#b52222',
};

async function measurePaintedBounds(svg) {
  const { info } = await sharp(Buffer.from(svg)).trim().raw().toBuffer({ resolveWithObject: true });
  const left = -info.trimOffsetLeft;
  const top = -info.trimOffsetTop;
  return { left, top, right: left + info.width, bottom: top + info.height };
}

function isInsideSafeArea({ left, top, right, bottom }) {
  return (
    left >= SAFE_AREA.left &&
    top >= SAFE_AREA.top &&
    right <= SAFE_AREA.right &&
    bottom <= SAFE_AREA.bottom
  );
}

function breakMonospacedTitle(title) {
  const words = title.split(' ').map((text) => ({ text, width: text.length / 2 }));
  return fitLines({ words, spaceWidth: 0.5, box: TITLE_BOX, lineHeight: 1.1, maxSize: 120 }).lines;
}

describe('renderPoster', () => {
  for (const layout of Object.keys(LAYOUTS)) {
    it(`renders the ${layout} layout as a 600 by 900 WebP`, async () => {
      const image = await renderPoster({ title: 'Jaws', design: { ...DESIGN, layout } });
      const { format, width, height } = await sharp(image).metadata();
      assert.deepEqual({ format, width, height }, { format: 'webp', width: 600, height: 900 });
    });
  }
});

describe('drawTitle', () => {
  const titles = {
    'one letter': 'M',
    'accents and descenders': 'Ångström Égypte',
    'XML characters': 'Tom & Jerry <"3">',
    Cyrillic: 'Иди и смотри',
    'a subtitle': 'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb',
    'one word of 200 letters': 'W'.repeat(200),
    '100 words': Array(100).fill('m').join(' '),
  };
  for (const [description, title] of Object.entries(titles)) {
    it(`keeps a title with ${description} clear of the edges and the motif`, async () => {
      for (const font of Object.keys(FONTS)) {
        const bounds = await measurePaintedBounds(await drawTitle(title, { ...DESIGN, font }));
        assert.ok(isInsideSafeArea(bounds), `bounds in ${font}: ${JSON.stringify(bounds)}`);
      }
    });
  }

  for (const title of ['千と千尋の神隠し', 'وجدة', 'दंगल', 'Emoji 🎬']) {
    it(`leaves out "${title}", whose glyphs the fonts lack`, async () => {
      assert.equal(await drawTitle(title, DESIGN), '');
    });
  }
});

describe('fitLines', () => {
  it('keeps a short title on one line', () => {
    assert.deepEqual(breakMonospacedTitle('La La Land'), ['La La Land']);
  });

  it('balances the lines of a longer title', () => {
    assert.deepEqual(breakMonospacedTitle('The Devil Wears Prada'), ['The Devil', 'Wears Prada']);
  });

  it('breaks before a subtitle', () => {
    assert.deepEqual(breakMonospacedTitle('Thor: The Dark World'), ['Thor:', 'The Dark World']);
  });
});

describe('createFallbackDesign', () => {
  it('gives readable designs for every genre, known or not', () => {
    const designs = [...GENRES, 'Biography'].flatMap((genre) =>
      Array.from({ length: 200 }, (_, index) =>
        createFallbackDesign({ title: `Film ${index}`, year: 2000, genres: [genre] }),
      ),
    );
    assert.deepEqual(
      designs.filter((design) => !posterDesignSchema.safeParse(design).success),
      [],
    );
  });

  it('takes the motif from the first known genre', () => {
    const film = { title: 'Tombstone', year: 1993, genres: ['Biography', 'Western', 'Drama'] };
    assert.match(createFallbackDesign(film).motif, /^(western-hat|cactus|cowboy-boot)$/);
  });
});
