import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { AppError } from '../../../rules/errors.js';
import { MAX_PHOTO_DIMENSION } from '../../../rules/photos.js';

const QUALITY = 0.8;
const TYPES_WITH_TRANSPARENCY = ['image/png', 'image/webp', 'image/gif', 'image/avif'];

/** Scales a picked image down, saves it compressed, and returns that file's URI. */
export async function compressPhoto({ uri, width, height, mimeType }) {
  // JPEG turns transparent pixels black.
  const format = TYPES_WITH_TRANSPARENCY.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_DIMENSION) {
    // With one side given, the other follows from the picture's own ratio.
    context.resize({ [width > height ? 'width' : 'height']: MAX_PHOTO_DIMENSION });
  }
  try {
    const image = await context.renderAsync();
    const file = await image.saveAsync({ format, compress: QUALITY });
    image.release();
    return file.uri;
  } catch (error) {
    console.warn('Cannot compress the picked image.', error);
    throw new AppError('unsupported_media');
  } finally {
    context.release();
  }
}
