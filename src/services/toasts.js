import { createStore } from 'zustand/vanilla';

export const toastStore = createStore(() => ({ toast: null }));

/** Shows a short notice over the current screen. `action` is `{ label, onPress }`. */
export function showToast(message, action) {
  toastStore.setState({ toast: { message, action } });
}

export function hideToast() {
  toastStore.setState({ toast: null });
}
