/** Returns a seeded generator (mulberry32), so that a seed always gives the same data. */
export function createRandom(seed) {
  let state = seed;
  function getFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  const getBoolean = (probability) => getFraction() < probability;
  const pickItem = (items) => items[getInteger(0, items.length - 1)];

  return {
    getInteger,
    getBoolean,
    getNumber: (min = 0, max = 1) => min + getFraction() * (max - min),
    getText: (alphabet, length) => Array.from({ length }, () => pickItem(alphabet)).join(''),
    pickItem,
    pickItems: (items, count) =>
      items
        .map((item) => ({ item, order: getFraction() }))
        .sort((a, b) => a.order - b.order)
        .slice(0, count)
        .map(({ item }) => item),
    pickSubset: (items, probability) => items.filter(() => getBoolean(probability)),
  };
}
