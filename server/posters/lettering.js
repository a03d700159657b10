import satori from 'satori';
import { FONTS, SATORI_FONTS } from './fonts.js';
import { POSTER_HEIGHT, POSTER_WIDTH, TITLE_BOX } from './geometry.js';
import { fitLines } from './lineBreaking.js';

const MEASURING_FONT_SIZE = 200;
const NO_BREAK_SPACE = '\u00a0';

// A longer run of characters is split, because on one line it would be too small to read.
const WORD_PATTERN = /\S{1,36}/gu;

function createElement(style, children, key) {
  return { type: 'div', key, props: { style: { display: 'flex', ...style }, children } };
}

function getTextStyle(font, fontSize) {
  const { letterSpacing, lineHeight } = FONTS[font];
  return {
    fontFamily: font,
    fontSize,
    letterSpacing: letterSpacing * fontSize,
    lineHeight,
    whiteSpace: 'nowrap',
    flexShrink: 0,
  };
}

/** Returns the width of each of `texts` as a multiple of the font size. */
async function measureTexts(texts, font) {
  const widths = [];
  let hasMissingGlyphs = false;
  const style = getTextStyle(font, MEASURING_FONT_SIZE);
  const children = texts.map((text, index) => createElement(style, text, String(index)));
  await satori(createElement({}, children), {
    height: MEASURING_FONT_SIZE,
    fonts: SATORI_FONTS,
    embedFont: false,
    onNodeDetected({ key, width }) {
      if (key) widths[Number(key)] = width / MEASURING_FONT_SIZE;
    },
    async loadAdditionalAsset() {
      hasMissingGlyphs = true;
      return [];
    },
  });
  return { widths, hasMissingGlyphs };
}

/**
 * Returns SVG markup of `title` as outlines inside TITLE_BOX. Returns an empty string when the
 * fonts lack a glyph: the card also shows the title as text, and a partial title would mislead.
 */
export async function drawTitle(title, { font, foreground }) {
  const { isUppercase, lineHeight, maxSize } = FONTS[font];
  const texts = (isUppercase ? title.toUpperCase() : title).normalize('NFC').match(WORD_PATTERN);
  const { widths, hasMissingGlyphs } = await measureTexts([...texts, NO_BREAK_SPACE], font);
  if (hasMissingGlyphs) return '';

  const { lines, fontSize } = fitLines({
    words: texts.map((text, index) => ({ text, width: widths[index] })),
    spaceWidth: widths.at(-1),
    box: TITLE_BOX,
    lineHeight,
    maxSize,
  });
  const titleBlock = createElement(
    {
      ...TITLE_BOX,
      position: 'absolute',
      flexDirection: 'column',
      alignItems: 'center',
      justifyContent: 'center',
      color: foreground,
    },
    lines.map((line) => createElement(getTextStyle(font, fontSize), line)),
  );
  return satori(titleBlock, { width: POSTER_WIDTH, height: POSTER_HEIGHT, fonts: SATORI_FONTS });
}
