import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';

const CONFIG = {
  providers: [],
  contactEmail: 'help@example.com',
  privacyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
};

function renderWelcome(overrides) {
  return renderApp({ user: null, routes: { 'GET /config': { ...CONFIG, ...overrides } } });
}

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue(true);
});

describe("the operator's links", () => {
  it.each([
    ['Contact', 'mailto:help@example.com'],
    ['Privacy', CONFIG.privacyUrl],
    ['Terms', CONFIG.termsUrl],
  ])('open %s from Welcome', async (label, expectedUrl) => {
    await renderWelcome();
    await pressButton(label);
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('open from Settings', async () => {
    await renderApp({ path: '/app/settings', routes: { 'GET /config': CONFIG } });
    await pressButton('Privacy');
    expect(Linking.openURL).toHaveBeenCalledWith(CONFIG.privacyUrl);
  });

  it('omit a URL that is not set', async () => {
    await renderWelcome({ termsUrl: null });
    await screen.findByText('Privacy');
    expect(screen.queryByText('Terms')).not.toBeOnTheScreen();
  });

  it('show the contact address on a phone without a mail app', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity handles mailto:.'));
    await renderWelcome();
    await pressButton('Contact');
    expect(await screen.findByText('Write to us at help@example.com.')).toBeOnTheScreen();
  });
});
