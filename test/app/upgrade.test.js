// Opens the app on a device's storage as release 1.0.0 left it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import storedValues from '../fixtures/release-1/deviceStorage.json';
import { findTopCard, layOutCardStack } from './support/cardStack';
import { renderApp } from './support/renderApp';

const { user } = storedValues.login;

async function renderUpgradedApp() {
  await AsyncStorage.multiSet(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return renderApp({ user: null, routes: { 'GET /me': user } });
}

describe('after the upgrade, the app', () => {
  it('opens signed in, on its cached cards', async () => {
    await renderUpgradedApp();
    await layOutCardStack();
    expect(await findTopCard(storedValues[`feed:${user.id}`].films[0].title)).toBeOnTheScreen();
  });

  it('sends the queued swipes in their order', async () => {
    const { rest } = await renderUpgradedApp();
    const listSentActions = () =>
      rest.listBodies('POST /swipes').flatMap(({ swipes }) => swipes.map((swipe) => swipe.action));
    await waitFor(() =>
      expect(listSentActions()).toEqual(['love', 'save', 'hate', 'undo', 'skip']),
    );
  });
});
