import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getCommittedDirection } from '../../src/components/stack/dragPath';
import { clearTapGuard } from '../../src/services/tapGuard';
import { dragCard, findTopCard, layOutCardStack } from './support/cardStack';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';

const TAP_EVENT = { nativeEvent: { pageX: 100, pageY: 300 } };

/** Builds a horizontal path from `{ [time]: x }`. */
function buildPath(offsetsByTime) {
  return Object.entries({ 0: 0, ...offsetsByTime }).map(([time, x]) => ({
    x,
    y: 0,
    time: Number(time),
  }));
}

describe('getCommittedDirection', () => {
  it.each([
    ['a long slow drag', { 2000: -120 }, 'left'],
    ['a short slow drag', { 400: 30, 800: 60 }, null],
    ['a short flick', { 30: 20, 60: 60 }, 'right'],
    ['a flick after a hold', { 1000: 2, 1060: 60 }, 'right'],
    ['a flick that stops before the release', { 60: 60, 500: 60 }, null],
    ['a twitch', { 20: 30 }, null],
    ['a quick pull back', { 40: 130, 80: 70 }, null],
  ])('reads %s', (_name, offsetsByTime, expectedDirection) => {
    expect(getCommittedDirection(buildPath(offsetsByTime))).toBe(expectedDirection);
  });
});

describe('the card stack', () => {
  const queryFirstCard = () => screen.queryByTestId('card-0', { includeHiddenElements: true });

  beforeEach(async () => {
    await renderApp();
    await layOutCardStack();
  });

  it('counts a flick that arrives as one move', async () => {
    await dragCard({ translationX: 80, durationMs: 60 });
    expect(await findTopCard('Film 2')).toBeOnTheScreen();
  });

  it('unmounts a swiped card once it has left', async () => {
    await pressButton('Love');
    await waitFor(() => expect(queryFirstCard()).not.toBeOnTheScreen());
  });

  it('shows that card again on undo', async () => {
    await pressButton('Love');
    await waitFor(() => expect(queryFirstCard()).not.toBeOnTheScreen());
    await pressButton('Undo');
    await waitFor(() => expect(queryFirstCard()).toBeOnTheScreen());
  });
});

// These presses bypass TapGuard's view, as on a phone whose JavaScript thread is busy.
describe('a second tap at the same point', () => {
  beforeEach(() => clearTapGuard());

  async function tapTwice(role, name, intervalMs) {
    await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }), TAP_EVENT);
    await act(() => jest.advanceTimersByTimeAsync(intervalMs));
    await fireEventAsync.press(screen.getByRole(role, { name }), TAP_EVENT);
  }

  it('is ignored after 400 ms', async () => {
    await renderApp({ path: '/app/edit-profile' });
    await tapTwice('checkbox', 'Horror', 400);
    expect(screen.getByRole('checkbox', { name: 'Horror' })).toBeChecked();
  });

  it('counts after 600 ms', async () => {
    await renderApp({ path: '/app/edit-profile' });
    await tapTwice('checkbox', 'Horror', 600);
    expect(screen.getByRole('checkbox', { name: 'Horror' })).not.toBeChecked();
  });

  it('counts at once on a swipe control', async () => {
    await renderApp();
    await layOutCardStack();
    await tapTwice('button', 'Love', 100);
    expect(await findTopCard('Film 3')).toBeOnTheScreen();
  });
});
