import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** `letterSpacing` and `lineHeight` are multiples of the font size; `maxSize` is in pixels. */
export const FONTS = {
  anton: {
    file: '@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf',
    isUppercase: true,
    letterSpacing: 0.015,
    lineHeight: 1.12,
    maxSize: 132,
  },
  playfair: {
    file: '@expo-google-fonts/playfair-display/800ExtraBold/PlayfairDisplay_800ExtraBold.ttf',
    isUppercase: false,
    letterSpacing: 0,
    lineHeight: 1.1,
    maxSize: 108,
  },
  josefin: {
    file: '@expo-google-fonts/josefin-sans/700Bold/JosefinSans_700Bold.ttf',
    isUppercase: true,
    letterSpacing: 0.08,
    lineHeight: 1.2,
    maxSize: 88,
  },
};

// satori caches parsed fonts by this array's identity, and takes a missing glyph from the others.
export const SATORI_FONTS = Object.entries(FONTS).map(([name, { file }]) => ({
  name,
  data: readFileSync(require.resolve(file)),
}));
