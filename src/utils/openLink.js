import { Linking } from 'react-native';
import { showToast } from '../services/toasts';

/** Opens `url` outside the app, or shows `failureMessage` if no installed app handles it. */
export function openLink(url, failureMessage = 'Couldn’t open that link.') {
  Linking.openURL(url).catch(() => showToast(failureMessage));
}
