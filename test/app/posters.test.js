import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import Poster from '../../src/components/films/Poster';
import ServerImage from '../../src/components/ui/ServerImage';
import { renderApp } from './support/renderApp';
import { buildFilms, buildList } from './support/samples';

const HIDDEN = { includeHiddenElements: true };

// `type` is the component inside memo().
const getPoster = () => within(screen.UNSAFE_getByType(Poster.type));
const queryPlaceholder = () => getPoster().queryByTestId('poster-placeholder', HIDDEN);
const queryImage = () => getPoster().UNSAFE_queryByType(ServerImage);

describe('the poster of a film without cast or posterColors', () => {
  beforeEach(async () => {
    await renderApp({
      path: '/app/film/film-1',
      routes: {
        'GET /films/film-1': { ...buildFilms(1)[0], loves: 0, hates: 0 },
        'GET /films/film-1/takes': { ...buildList([]), ownTakes: [] },
      },
    });
    await screen.findByText('Things happen.');
  });

  it('has the title while the image loads', () => {
    const placeholder = queryPlaceholder();
    fireEvent(placeholder, 'layout', { nativeEvent: { layout: { width: 100 } } });
    expect(placeholder).toHaveTextContent('Film 1');
  });

  it('loses its placeholder once the image is displayed', () => {
    fireEvent(queryImage(), 'display');
    expect(queryPlaceholder()).toBeNull();
  });

  it('keeps its placeholder if the image fails', () => {
    fireEvent(queryImage(), 'error');
    expect(queryPlaceholder()).not.toBeNull();
  });

  it('loads a failed image again when the connection returns', async () => {
    await act(async () => onlineManager.setOnline(false));
    fireEvent(queryImage(), 'error');
    expect(queryImage()).toBeNull();
    await act(async () => onlineManager.setOnline(true));
    expect(queryImage()).not.toBeNull();
  });
});
