import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppError } from '../../rules/errors.js';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildFilms, buildList } from './support/samples';

const SAM = { id: '1', handle: 'sam' };
const NOOR = { id: '2', handle: 'noor' };
const [FILM] = buildFilms(1);
const PARTY = {
  id: '5',
  tribeId: '3',
  film: FILM,
  startsAt: '2030-01-01T20:00:00.000Z',
  rsvps: {},
};
const TRIBE = {
  id: '3',
  name: 'Night Owls',
  description: '',
  visibility: 'public',
  ownerId: SAM.id,
  threadId: '7',
  isMember: true,
  isInvited: false,
  memberCount: 2,
  members: [SAM, NOOR],
  memberIds: [SAM.id, NOOR.id],
};

function renderTribes(path, routes) {
  return renderApp({
    path: `/app/tribes${path}`,
    routes: {
      'GET /tribes': buildList([]),
      'GET /tribes/3': TRIBE,
      'GET /tribes/3/parties': buildList([PARTY]),
      ...routes,
    },
  });
}

/** Selects `date` in the platform's picker for `label`, and returns that picker's mode. */
async function pickDate(label, date) {
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, date));
    await pressButton(new RegExp(`^${label}`));
    return DateTimePickerAndroid.open.mock.lastCall[0].mode;
  }
  const picker = screen.getByLabelText(label);
  fireEvent(picker, 'valueChange', {}, date);
  return picker.props.mode;
}

describe('the Tribes tab', () => {
  it('prompts a user without Tribes to join or create one', async () => {
    await renderTribes('');
    expect(await screen.findByRole('button', { name: 'Join a Tribe' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create a Tribe' })).toBeOnTheScreen();
  });

  it('marks the joined Tribes among the public ones', async () => {
    await renderTribes('/find', { 'GET /tribes/public': buildList([TRIBE]) });
    expect(await screen.findByText('Joined')).toBeOnTheScreen();
  });

  it('refuses a short name for a new Tribe without sending it', async () => {
    const { rest } = await renderTribes('/new');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Ow');
    await pressButton('Create Tribe');
    expect(await screen.findByText('The name needs at least 3 characters.')).toBeOnTheScreen();
    expect(rest.listBodies('POST /tribes')).toEqual([]);
  });
});

describe("a Tribe's page", () => {
  it("has none of the owner's controls for another member", async () => {
    await renderTribes('/3', { 'GET /tribes/3': { ...TRIBE, ownerId: NOOR.id } });
    await screen.findByRole('radio', { name: 'Yes' });
    expect(screen.queryAllByRole('button', { name: /^(Invite|Plan one|Remove|Cancel)/ })).toEqual(
      [],
    );
  });

  it('shows the error of a failed RSVP, and no answer', async () => {
    await renderTribes('/3', {
      'PUT /tribes/3/parties/5/rsvp': () => Promise.reject(new AppError('not_found', 'Too late.')),
    });
    await userEvent.press(await screen.findByRole('radio', { name: 'Yes' }));
    expect(await screen.findByText('Too late.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
  });

  it('offers to invite only the contacts who are not members', async () => {
    const contacts = [NOOR, { id: '4', handle: 'theo' }].map((user) => ({
      user,
      relation: 'match',
    }));
    await renderTribes('/3/invite', { 'GET /contacts': buildList(contacts) });
    expect(await screen.findByRole('checkbox')).toHaveAccessibleName('@theo');
  });
});

describe.each([
  ['Date', 'date'],
  ['Time', 'time'],
])('the %s field of a new watch party', (label, expectedMode) => {
  async function renderPartyForm() {
    const app = await renderTribes('/3/parties/new', {
      'GET /search': buildList([FILM]),
      'POST /tribes/3/parties': PARTY,
    });
    fireEvent.changeText(await screen.findByLabelText('Film title'), 'Film');
    await pressButton(/^Film 1/);
    return app;
  }

  it(`uses the platform's picker in ${expectedMode} mode`, async () => {
    await renderPartyForm();
    expect(await pickDate(label, new Date(PARTY.startsAt))).toBe(expectedMode);
  });

  it('sends the selected value', async () => {
    const { rest } = await renderPartyForm();
    await pickDate(label, new Date(PARTY.startsAt));
    await pressButton('Plan watch party');
    const expected = [{ filmId: FILM.id, startsAt: PARTY.startsAt }];
    await waitFor(() => expect(rest.listBodies('POST /tribes/3/parties')).toEqual(expected));
  });
});
