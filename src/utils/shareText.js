import { Share } from 'react-native';
import { copyText } from './copyText';

/** Opens the share sheet, or copies `message` where there is none, as on a plain http page. */
export async function shareText(message) {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser rejects with AbortError when the user closes its share sheet.
    if (error.name !== 'AbortError') await copyText(message);
  }
}
