const ICAO_WEIGHTS = [7, 3, 1];

/** Returns the ICAO 9303 check digit of `text`, in which the filler "<" counts as 0. */
export function computeCheckDigit(text) {
  const sum = [...text].reduce(
    (total, character, index) => total + (parseInt(character, 36) || 0) * ICAO_WEIGHTS[index % 3],
    0,
  );
  return String(sum % 10);
}
