import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildList, buildUser } from './support/samples';

const PREMIUM_USER = buildUser({ tier: 'premium', premiumExpiresAt: '2030-01-01T12:00:00Z' });

/** Opens the Subscription screen with a BillingService whose calls all end in `result`. */
function renderSubscription(result) {
  const billing = {
    getProducts: async () => [{ id: 'premium', price: '£1' }],
    purchase: async () => result,
    restore: async () => result,
  };
  return renderApp({ path: '/app/subscription', services: { createBilling: () => billing } });
}

describe('the Subscription screen', () => {
  it('says that a cancelled purchase cost nothing', async () => {
    await renderSubscription({ status: 'cancelled' });
    await pressButton('Get Premium');
    expect(await screen.findByText('Cancelled. You weren’t charged.')).toBeOnTheScreen();
  });

  it('shows why a purchase failed', async () => {
    await renderSubscription({ status: 'failed', message: 'Your card was declined.' });
    await pressButton('Get Premium');
    expect(await screen.findByText('Your card was declined.')).toBeOnTheScreen();
  });

  it("shows a restored plan from the server's account", async () => {
    const { rest } = await renderSubscription({ status: 'purchased' });
    await screen.findByRole('button', { name: 'Get Premium' });
    rest.routes['GET /me'] = PREMIUM_USER;
    await pressButton('Restore purchases');
    expect(await screen.findByText(/^Premium is active until/)).toBeOnTheScreen();
  });
});

describe('the Subscription screen without a billing vendor', () => {
  it('starts a mail to the operator that names the plan and the handle', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const routes = { 'GET /config': { contactEmail: 'hello@example.com' } };
    await renderApp({ path: '/app/subscription?productId=couple', routes });
    await pressButton('Ask for Couple Pass');
    expect(decodeURIComponent(openUrl.mock.lastCall[0])).toBe(
      'mailto:hello@example.com?subject=Thumbwar: Couple Pass for @sam',
    );
  });

  it('says whom to ask when the contact is unknown', async () => {
    await renderApp({ path: '/app/subscription' });
    expect(await screen.findByText(/Ask whoever runs this Thumbwar/)).toBeOnTheScreen();
  });
});

describe('the Couple screen without a billing vendor', () => {
  const partner = { id: '2', handle: 'noor' };

  function renderCouple(couple) {
    const routes = {
      'GET /couple': { couplePass: false, ...couple },
      'GET /contacts': buildList([]),
      'GET /people/2': partner,
    };
    return renderApp({ path: '/app/couple', routes });
  }

  it('offers a free session', async () => {
    await renderCouple({ partner: null });
    await pressButton('Start a free session');
    expect(await screen.findByRole('button', { name: 'Create session' })).toBeOnTheScreen();
  });

  it('invites a partner who is still linked', async () => {
    await renderCouple({ partner });
    await pressButton('Start a free session');
    expect(await screen.findByRole('button', { name: 'Create and invite 1' })).toBeOnTheScreen();
  });
});
