import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getPermissionsAsync } from 'expo-media-library/legacy';
import { AppError } from '../../rules/errors.js';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildList } from './support/samples';

beforeEach(() => {
  getPermissionsAsync.mockResolvedValue({ granted: true });
});

const SAM = { id: '1', handle: 'sam' };
const NOOR = { id: '2', handle: 'noor' };
const THREAD = { id: '7', user: NOOR, tribe: null, unreadCount: 0 };

function buildMessage(id, text, sender = NOOR) {
  const sentAt = '2030-01-01T20:00:00.000Z';
  return { id, threadId: THREAD.id, senderId: sender.id, sender, text, photoUrl: null, sentAt };
}

async function renderChat(routes) {
  const app = await renderApp({
    path: '/app/messages/2',
    routes: {
      'PUT /threads/direct/2': THREAD,
      'GET /threads/7/messages': buildList([]),
      'POST /threads/7/read': null,
      ...routes,
    },
  });
  await screen.findByLabelText('Message');
  return app;
}

const getInput = () => screen.getByLabelText('Message');

async function sendText(text) {
  fireEvent.changeText(getInput(), text);
  await pressButton('Send');
}

describe('a chat', () => {
  it('keeps a message that arrives while an older history is loading', async () => {
    let resolveHistory;
    const history = new Promise((resolve) => (resolveHistory = resolve));
    const { realtime } = await renderChat({ 'GET /threads/7/messages': () => history });
    await act(async () => realtime.emit({ type: 'message', message: buildMessage('2', 'New') }));
    await act(async () => resolveHistory(buildList([buildMessage('1', 'Old')])));
    expect(await screen.findByText('New')).toBeOnTheScreen();
    expect(screen.getByText('Old')).toBeOnTheScreen();
  });

  it('marks its newest message as read', async () => {
    const history = buildList([buildMessage('2', 'New'), buildMessage('1', 'Old')]);
    const { rest } = await renderChat({ 'GET /threads/7/messages': history });
    await waitFor(() =>
      expect(rest.listBodies('POST /threads/7/read')).toEqual([{ messageId: '2' }]),
    );
  });

  it('shows a sent message once, although it comes as a reply and as an event', async () => {
    const { realtime } = await renderChat();
    const message = buildMessage('1', 'Hello', SAM);
    realtime.request.mockResolvedValue(message);
    await sendText('Hello');
    await act(async () => realtime.emit({ type: 'message', message }));
    await act(async () => realtime.emit({ type: 'message', message: buildMessage('2', 'Last') }));
    await screen.findByText('Last');
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('keeps the draft of a refused message, beside the error', async () => {
    const { realtime } = await renderChat();
    realtime.request.mockRejectedValue(new AppError('forbidden', 'Contacts only.'));
    await sendText('Hello');
    expect(await screen.findByText('Contacts only.')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('Hello');
  });

  it('refuses a message that is too long without sending it', async () => {
    const { realtime } = await renderChat();
    await sendText('a'.repeat(1001));
    expect(await screen.findByText(/at most 1,000 characters/)).toBeOnTheScreen();
    expect(realtime.request).not.toHaveBeenCalled();
  });

  it('keeps what is typed while a message is on its way', async () => {
    const { realtime } = await renderChat();
    let resolveReply;
    realtime.request.mockReturnValue(new Promise((resolve) => (resolveReply = resolve)));
    await sendText('First.');
    fireEvent.changeText(getInput(), 'First.Second');
    await act(async () => resolveReply(buildMessage('1', 'First.', SAM)));
    await waitFor(() => expect(getInput()).toHaveDisplayValue('Second'));
  });

  it('disables its photo button, with an explanation, without library access', async () => {
    getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    await renderChat();
    expect(await screen.findByText(/let Thumbwar see your photo library/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a photo' })).toBeDisabled();
  });

  it('disables its input while the socket is down', async () => {
    const { realtime } = await renderChat();
    await act(async () => realtime.setStatus('offline'));
    expect(getInput()).toHaveProp('readOnly', true);
    expect(screen.getByRole('button', { name: 'Add a photo' })).toBeDisabled();
  });

  it('disables only sending when the socket drops while the input has focus', async () => {
    const { realtime } = await renderChat();
    fireEvent(getInput(), 'focus');
    await act(async () => realtime.setStatus('offline'));
    fireEvent.changeText(getInput(), 'Still typing');
    expect(getInput()).toHaveProp('readOnly', false);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('the list of conversations', () => {
  it("opens a Tribe's chat from its unread row", async () => {
    const tribe = { id: '3', name: 'Night Owls', threadId: THREAD.id, isMember: true };
    const lastMessage = buildMessage('1', 'Hello');
    await renderApp({
      path: '/app/messages',
      routes: {
        'GET /threads': buildList([{ ...THREAD, user: null, tribe, lastMessage, unreadCount: 10 }]),
        'GET /tribes/3': tribe,
        'GET /threads/7/messages': buildList([lastMessage]),
        'POST /threads/7/read': null,
      },
    });
    await userEvent.press(await screen.findByLabelText(/^Night Owls, 10 or more unread/));
    expect(await screen.findByText('Hello')).toBeOnTheScreen();
  });
});
