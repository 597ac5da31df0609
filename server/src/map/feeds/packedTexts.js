// Two typed arrays move between threads without a copy, whereas cloning 100,000 objects would
// block the receiving thread.

export function packTexts(texts) {
  const offsets = new Uint32Array(texts.length + 1);
  texts.forEach((text, index) => {
    offsets[index + 1] = offsets[index] + Buffer.byteLength(text);
  });
  const bytes = new ArrayBuffer(offsets.at(-1));
  const writer = Buffer.from(bytes);
  texts.forEach((text, index) => writer.write(text, offsets[index]));
  return { bytes, offsets: offsets.buffer };
}

export function openPackedTexts({ bytes, offsets }) {
  const reader = Buffer.from(bytes);
  const textOffsets = new Uint32Array(offsets);
  return {
    length: textOffsets.length - 1,
    getText: (index) => reader.toString('utf8', textOffsets[index], textOffsets[index + 1]),
  };
}
