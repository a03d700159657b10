// The constants of the Park-Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded source of random numbers. `seed` is a positive integer. */
export function createRandom(seed) {
  let state = (seed * MULTIPLIER) % MODULUS;

  /** Returns a number between 0 and 1, both excluded. */
  function drawUniform() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function drawNormal() {
    return Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
  }

  function pickItem(items) {
    return items[Math.floor(drawUniform() * items.length)];
  }

  function shuffle(items) {
    return items
      .map((item) => ({ item, key: drawUniform() }))
      .sort((a, b) => a.key - b.key)
      .map(({ item }) => item);
  }

  return { drawUniform, drawNormal, pickItem, shuffle };
}
