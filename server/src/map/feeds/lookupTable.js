import { openPackedTexts, packTexts } from './packedTexts.js';

/** Packs `valuesByKey`, a Map of strings to JSON values, into transferable buffers. */
export function packLookupTable(valuesByKey) {
  const sortedKeys = [...valuesByKey.keys()].sort();
  const keys = packTexts(sortedKeys);
  const values = packTexts(sortedKeys.map((key) => JSON.stringify(valuesByKey.get(key))));
  return {
    keyBytes: keys.bytes,
    keyOffsets: keys.offsets,
    valueBytes: values.bytes,
    valueOffsets: values.offsets,
  };
}

export function openLookupTable({ keyBytes, keyOffsets, valueBytes, valueOffsets }) {
  const keys = openPackedTexts({ bytes: keyBytes, offsets: keyOffsets });
  const values = openPackedTexts({ bytes: valueBytes, offsets: valueOffsets });

  function findValue(key) {
    let low = 0;
    let high = keys.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const middleKey = keys.getText(middle);
      if (middleKey === key) return JSON.parse(values.getText(middle));
      if (middleKey < key) low = middle + 1;
      else high = middle;
    }
    return null;
  }

  return { findValue };
}
