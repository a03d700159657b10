import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppError } from '../../../rules/errors.js';

/** Opens the system's picker. Resolves to `{ uri, width, height, mimeType }`, or to null on cancel. */
export async function chooseLibraryImage() {
  try {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return canceled ? null : assets[0];
  } catch (error) {
    console.warn('Cannot read the picked file.', error);
    throw new AppError('unsupported_media');
  }
}
