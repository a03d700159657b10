export function buildUser(overrides) {
  return {
    id: '1',
    email: 'sam@example.com',
    handle: 'sam',
    genres: ['Drama', 'Comedy', 'Action'],
    tier: 'free',
    couplePass: false,
    ...overrides,
  };
}

/** Returns "Film 1" to "Film `count`". */
export function buildFilms(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `film-${index + 1}`,
    title: `Film ${index + 1}`,
    year: 2000,
    genre: 'Drama',
    genres: ['Drama'],
    synopsis: 'Things happen.',
    posterUrl: `/posters/${index + 1}.webp`,
  }));
}

export function buildList(items) {
  return { items, nextCursor: null };
}
