// Draws the app's icons into assets/ from Lucide's two thumbs.
//
//   node dev/tools/drawAppIcons.js
import path from 'node:path';
import { ThumbsDown, ThumbsUp } from 'lucide';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets');
const COLORS = { background: '#14121a', love: '#5fb3a3', hate: '#e0707b' };

// Two 24-unit thumbs side by side, the second one lower.
const SECOND_THUMB_OFFSET = { x: 22, y: 10 };
const MARK = { width: 24 + SECOND_THUMB_OFFSET.x, height: 24 + SECOND_THUMB_OFFSET.y };

// `markWidth` and `cornerRadius` are percentages of the image's width.
const ICONS = [
  // The App Store refuses an icon with an alpha channel.
  { fileName: 'icon.png', size: 1024, markWidth: 80, isOpaque: true },
  // Android's launcher masks may hide anything outside the central circle of 61%.
  { fileName: 'adaptive-icon.png', size: 1024, markWidth: 56 },
  { fileName: 'splash-icon.png', size: 1024, markWidth: 66 },
  { fileName: 'favicon.png', size: 64, markWidth: 94, cornerRadius: 22 },
];

function drawThumb(iconNode, color, { x, y }) {
  const paths = iconNode.map(([, { d }]) => `<path d="${d}"/>`).join('');
  return `
    <g transform="translate(${x} ${y})" fill="${color}" fill-opacity="0.2" stroke="${color}"
      stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${paths}</g>`;
}

function drawIcon({ size, markWidth, cornerRadius }) {
  const scale = markWidth / MARK.width;
  const left = (100 - markWidth) / 2;
  const top = (100 - MARK.height * scale) / 2;
  const tile = `<rect width="100" height="100" rx="${cornerRadius}" fill="${COLORS.background}"/>`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      ${cornerRadius ? tile : ''}
      <g transform="translate(${left} ${top}) scale(${scale})">
        ${drawThumb(ThumbsUp, COLORS.love, { x: 0, y: 0 })}
        ${drawThumb(ThumbsDown, COLORS.hate, SECOND_THUMB_OFFSET)}
      </g>
    </svg>`;
}

for (const icon of ICONS) {
  const image = sharp(Buffer.from(drawIcon(icon)));
  if (icon.isOpaque) image.flatten({ background: COLORS.background });
  await image.toFile(path.join(OUTPUT_DIRECTORY, icon.fileName));
}
