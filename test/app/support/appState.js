import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

/** Sends the app to the background, calls `changeDevice()`, and brings the app back. */
export async function leaveAndReturn(changeDevice) {
  await act(async () => focusManager.setFocused(false));
  changeDevice?.();
  await act(async () => focusManager.setFocused(true));
}
