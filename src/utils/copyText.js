import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../services/toasts';

export async function copyText(text) {
  const isCopied = await setStringAsync(text);
  showToast(isCopied ? 'Copied. Paste it in any chat.' : `Couldn’t copy: ${text}`);
}
