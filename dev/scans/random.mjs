/** Returns a seeded generator (mulberry32), so that a seed always gives the same documents. */
export function createRandom(seed) {
  let state = seed;
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const integer = (min, max) => min + Math.floor(next() * (max - min + 1));
  const pick = (items) => items[integer(0, items.length - 1)];

  return {
    integer,
    pick,
    number: (min, max) => min + next() * (max - min),
    chance: (probability) => next() < probability,
    text: (alphabet, length) => Array.from({ length }, () => pick(alphabet)).join(''),
    sample: (items, count) =>
      items
        .map((item) => ({ item, order: next() }))
        .sort((a, b) => a.order - b.order)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
