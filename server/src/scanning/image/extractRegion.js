/** Returns the pixel indexes of the connected region at `startIndex`, and clears them in `mask`. */
export function extractRegion(mask, width, startIndex) {
  const indexes = [startIndex];
  mask[startIndex] = 0;
  for (const index of indexes) {
    for (const neighborIndex of [index - 1, index + 1, index - width, index + width]) {
      if (mask[neighborIndex]) indexes.push(neighborIndex);
      mask[neighborIndex] = 0;
    }
  }
  return indexes;
}
