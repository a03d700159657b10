import { fireEventAsync, screen } from '@testing-library/react-native';

/** Requests a sign-in code on the Welcome screen, then types `code`. */
export async function enterCode(code) {
  await fireEventAsync.changeText(await screen.findByLabelText('Email'), 'sam@example.com');
  await fireEventAsync.press(screen.getByLabelText('Email me a code'));
  await fireEventAsync.changeText(await screen.findByLabelText('Six-digit code'), code);
}
