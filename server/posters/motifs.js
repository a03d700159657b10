import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const ICON_SET_PATH = createRequire(import.meta.url).resolve('@iconify-json/game-icons/icons.json');
const iconSet = JSON.parse(readFileSync(ICON_SET_PATH, 'utf8'));

export function hasMotif(name) {
  return Object.hasOwn(iconSet.icons, name);
}

/** Returns SVG markup of the icon `name`, `size` pixels square and centred on (`x`, `y`). */
export function drawMotif(name, { x, y, size, color }) {
  if (!hasMotif(name)) throw new Error(`Unknown poster motif "${name}"`);
  const { body, width = iconSet.width, height = iconSet.height } = iconSet.icons[name];
  const scale = size / Math.max(width, height);
  const left = x - (width * scale) / 2;
  const top = y - (height * scale) / 2;
  return `<g color="${color}" transform="translate(${left} ${top}) scale(${scale})">${body}</g>`;
}
