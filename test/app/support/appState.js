import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sends the app to the background, calls `changeDevice()`, and brings the app back. */
export async function leaveAndReturn(changeDevice) {
  await act(async () => focusManager.setFocused(false));
  changeDevice?.();
  await act(async () => focusManager.setFocused(true));
}

/** Reports an AppState, such as 'background' or 'active', as the phone would. */
export function setAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const isSubscribed = (_call, index) => results[index].value.remove.mock.calls.length === 0;
  const subscriptions = calls.filter(isSubscribed).filter(([type]) => type === 'change');
  AppState.currentState = state;
  return act(async () => subscriptions.forEach(([, listener]) => listener(state)));
}
