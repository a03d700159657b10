import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits until the button is shown and enabled, then presses it. */
export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}
