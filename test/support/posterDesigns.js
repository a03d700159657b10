import { z } from 'zod';
import { FONTS } from '../../server/posters/fonts.js';
import { LAYOUTS } from '../../server/posters/layouts.js';
import { hasMotif } from '../../server/posters/motifs.js';

// The layouts whose accent lies behind the title or the motif in the foreground colour.
const LAYOUTS_WITH_ACCENT_BACKDROP = ['rays', 'rings', 'spotlight', 'shadow'];

function getRelativeLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')].map((byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two hex colours. */
function getContrast(...colors) {
  const luminances = colors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/);

/** A design that the renderer can draw, with a readable title and motif. */
export const posterDesignSchema = z
  .strictObject({
    motif: z.string().refine(hasMotif, 'Unknown motif'),
    layout: z.enum(Object.keys(LAYOUTS)),
    font: z.enum(Object.keys(FONTS)),
    background: colorSchema,
    accent: colorSchema,
    foreground: colorSchema,
  })
  .refine(
    ({ foreground, background }) => getContrast(foreground, background) >= 4.5,
    'Contrast of foreground and background is below 4.5',
  )
  .refine(
    ({ layout, foreground, accent }) =>
      !LAYOUTS_WITH_ACCENT_BACKDROP.includes(layout) || getContrast(foreground, accent) >= 3,
    'Contrast of foreground and accent is below 3',
  )
  .refine(
    ({ layout, accent, background }) => layout !== 'disc' || getContrast(accent, background) >= 3,
    'Contrast of accent and background is below 3',
  );
