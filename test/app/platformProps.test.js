import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from './support/renderApp';

it("gives a tab a role that the platform's screen reader announces", async () => {
  await renderApp();
  const role = Platform.select({ ios: 'button', android: 'tab' });
  expect(await screen.findByRole(role, { name: 'Feed' })).toBeSelected();
});

it('gives an input a translucent selection colour only on Android', async () => {
  await renderApp({ user: null });
  const expected = Platform.select({ ios: '#d4af56ff', android: '#d4af5659' });
  expect(await screen.findByLabelText('Email')).toHaveProp('selectionColor', expected);
});
