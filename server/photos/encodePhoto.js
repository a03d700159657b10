import sharp from 'sharp';
import { AppError } from '../../rules/errors.js';
import { MAX_PHOTO_DIMENSION } from '../../rules/photos.js';

// Admits the full frame of a 50-megapixel phone camera.
const MAX_INPUT_PIXELS = 52_000_000;
const WEBP_OPTIONS = { quality: 80, effort: 2 };
// JPEG, PNG, GIF and WebP. sharp reads SVG too, whose cost has no relation to its size.
const SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s;
const SIGNATURE_LENGTH = 12;

function throwUnreadable() {
  throw new AppError('unsupported_media');
}

/** Returns `file` as an upright WebP without metadata, such as the location where it was taken. */
export async function encodePhoto(file) {
  if (!SIGNATURE_PATTERN.test(file.toString('latin1', 0, SIGNATURE_LENGTH))) throwUnreadable();

  // metadata() reads only the header, so an oversized picture is refused before it is decoded.
  const image = sharp(file, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwUnreadable);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new AppError('too_large', 'That picture has too many pixels. Choose a smaller one.');
  }

  return image
    .resize(MAX_PHOTO_DIMENSION, MAX_PHOTO_DIMENSION, { fit: 'inside', withoutEnlargement: true })
    .webp(WEBP_OPTIONS)
    .toBuffer()
    .catch(throwUnreadable);
}
