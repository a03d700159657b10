import { act, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library/legacy';
import { leaveAndReturn } from './support/appState';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildUser } from './support/samples';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const EXPLANATION = 'To add photos, let Thumbwar see your photo library.';
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

const renderProfileSetup = () => renderApp({ user: buildUser({ handle: null }) });

beforeEach(() => {
  getPermissionsAsync.mockReset().mockResolvedValue(UNDETERMINED);
  requestPermissionsAsync.mockReset().mockResolvedValue(GRANTED);
  launchImageLibraryAsync.mockReset().mockResolvedValue({ canceled: true });
});

describe('photo library access', () => {
  it('requests no granular permission, which the manifest does not declare', async () => {
    await renderProfileSetup();
    await pressButton('Add photo');
    await waitFor(() => expect(requestPermissionsAsync).toHaveBeenCalledWith(false, []));
  });

  it('disables the photo button with an explanation once it is refused', async () => {
    requestPermissionsAsync.mockResolvedValue(DENIED);
    await renderProfileSetup();
    await pressButton('Add photo');

    expect(await screen.findByText(EXPLANATION)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add photo')).toBeDisabled();
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('is requested again after a refusal that the system does not treat as final', async () => {
    requestPermissionsAsync.mockResolvedValueOnce(DENIED_ONCE);
    await renderProfileSetup();
    await pressButton('Add photo');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();

    await pressButton('Add photo');
    await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1));
  });

  it("enables the button again after it is granted in the phone's settings", async () => {
    getPermissionsAsync.mockResolvedValue(DENIED);
    await renderProfileSetup();
    await screen.findByText(EXPLANATION);

    await leaveAndReturn(() => getPermissionsAsync.mockResolvedValue(GRANTED));
    await waitFor(() => expect(screen.getByLabelText('Add photo')).toBeEnabled());
  });
});
