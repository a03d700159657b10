import { MOTIF_CENTER, POSTER_HEIGHT, POSTER_WIDTH } from './geometry.js';
import { drawMotif } from './motifs.js';

const { x, y } = MOTIF_CENTER;

const RAY_COUNT = 18;
const RING_RADII = [500, 420, 345, 270, 195];
const SHADOW_DOUBLING_COUNT = 9;

function drawDisc({ motif, background, accent }) {
  return `
    <circle cx="${x}" cy="${y + 8}" r="192" fill="${accent}"/>
    ${drawMotif(motif, { x, y: y + 8, size: 260, color: background })}`;
}

function drawRays({ motif, accent, foreground }) {
  const getEdgePoint = (edgeIndex) => {
    const angle = ((edgeIndex - 0.5) * Math.PI) / RAY_COUNT;
    return `${x + POSTER_HEIGHT * Math.sin(angle)},${y - POSTER_HEIGHT * Math.cos(angle)}`;
  };
  const rays = Array.from(
    { length: RAY_COUNT },
    (_, index) => `M${x},${y} L${getEdgePoint(2 * index)} L${getEdgePoint(2 * index + 1)} Z`,
  );
  // The rays fade where they converge, so they do not show through the motif's fine detail.
  return `
    <radialGradient id="rays" gradientUnits="userSpaceOnUse" cx="${x}" cy="${y}" r="260">
      <stop offset="0.15" stop-color="${accent}" stop-opacity="0"/>
      <stop offset="1" stop-color="${accent}"/>
    </radialGradient>
    <path d="${rays.join(' ')}" fill="url(#rays)"/>
    ${drawMotif(motif, { x, y, size: 356, color: foreground })}`;
}

function drawRings({ motif, accent, foreground }) {
  const rings = RING_RADII.map((radius, index) => {
    // These opacities composite to equal steps from `background` to `accent`.
    const opacity = 1 / (RING_RADII.length - index);
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${accent}" fill-opacity="${opacity}"/>`;
  });
  return rings.join('') + drawMotif(motif, { x, y, size: 300, color: foreground });
}

function drawWaves({ motif, accent, foreground }) {
  const traceWave = (top, amplitude) =>
    `M0,${top} q150,${-amplitude} 300,0 t300,0 V${POSTER_HEIGHT} H0 Z`;
  return `
    ${drawMotif(motif, { x, y: y - 16, size: 344, color: foreground })}
    <path d="${traceWave(578, 30)}" fill="${accent}"/>
    <path d="${traceWave(648, -34)}" fill-opacity="0.13"/>
    <path d="${traceWave(728, 38)}" fill-opacity="0.13"/>`;
}

function drawSpotlight({ motif, accent, foreground }) {
  const floorY = 596;
  const poolRadius = 226;
  return `
    <linearGradient id="beam" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="${accent}" stop-opacity="0.7"/>
      <stop offset="1" stop-color="${accent}" stop-opacity="0.3"/>
    </linearGradient>
    <path d="M${POSTER_WIDTH + 30},20 L${x + poolRadius},${floorY} L${x - poolRadius + 2},${floorY - 5} Z"
      fill="url(#beam)"/>
    <ellipse cx="${x}" cy="${floorY}" rx="${poolRadius}" ry="40" fill="${accent}"/>
    ${drawMotif(motif, { x, y: y + 4, size: 328, color: foreground })}`;
}

// Each filter pass doubles the shadow's length, which is far cheaper than one copy per pixel.
function drawShadow({ motif, accent, foreground }) {
  const passes = Array.from({ length: SHADOW_DOUBLING_COUNT }, (_, index) => {
    const input = index === 0 ? 'SourceGraphic' : `pass${index - 1}`;
    return `
      <feOffset in="${input}" dx="${2 ** index}" dy="${2 ** index}"/>
      <feComposite in2="${input}" result="pass${index}"/>`;
  });
  const placement = { x, y: y - 8, size: 336 };
  return `
    <filter id="shadow" filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB"
      x="0" y="0" width="${POSTER_WIDTH}" height="${POSTER_HEIGHT}">${passes.join('')}</filter>
    <g filter="url(#shadow)">${drawMotif(motif, { ...placement, color: accent })}</g>
    ${drawMotif(motif, { ...placement, color: foreground })}`;
}

/** Each layout takes a design and returns the SVG markup between the background and the title. */
export const LAYOUTS = {
  disc: drawDisc,
  rays: drawRays,
  rings: drawRings,
  waves: drawWaves,
  spotlight: drawSpotlight,
  shadow: drawShadow,
};
