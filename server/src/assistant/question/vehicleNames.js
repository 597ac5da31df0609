import { createPhraseMatcher, splitPhrases, splitWords } from './words.js';

const TYPE_PHRASES = {
  motorcycle: splitPhrases('motorcycle, motorbike, bike, moto, scooter'),
  commercial: splitPhrases('van, truck, commercial vehicle'),
};
const VEHICLE_NOUNS = ['car', 'vehicle', 'one'];
const FUEL_TYPE_PHRASES = { electric: ['ev'], hybrid: ['hybrid'] };
const MIN_MODEL_WORD_LENGTH = 3;

function listNames({ make, model, plate, type, fuelType }, vehicles) {
  const modelWords = splitWords(model);
  const hasOtherTypes = vehicles.some((other) => other.type !== type);
  return [
    make,
    model,
    plate,
    `${make} ${model}`,
    `${make} ${modelWords.join('')}`,
    modelWords.join(''),
    splitWords(plate).join(''),
    ...modelWords.filter(({ length }) => length >= MIN_MODEL_WORD_LENGTH),
    ...(TYPE_PHRASES[type] ?? (hasOtherTypes ? ['the car', 'my car'] : [])),
    ...(FUEL_TYPE_PHRASES[fuelType] ?? []),
    ...VEHICLE_NOUNS.map((noun) => `${fuelType} ${noun}`),
  ].map((name) => splitWords(name).join(' '));
}

/**
 * Returns the `words` of the names of `vehicles`, and `extractVehicles(words)`, which replaces
 * those names with "vehicle" and lists the `vehicleIds` that they mean. A name in the Set
 * `commonWords`, such as the "Up" of "fill up", counts only after "the" or "my".
 */
export function createVehicleNames(vehicles, commonWords) {
  const idsByName = new Map();
  for (const vehicle of vehicles) {
    for (const name of new Set(listNames(vehicle, vehicles).filter(Boolean))) {
      const phrases = commonWords.has(name) ? [`the ${name}`, `my ${name}`] : [name];
      for (const phrase of phrases)
        idsByName.set(phrase, [...(idsByName.get(phrase) ?? []), vehicle.id]);
    }
  }
  const matchNames = createPhraseMatcher([...idsByName]);

  return {
    words: [...idsByName.keys()].flatMap((name) => name.split(' ')),
    extractVehicles(words) {
      const tokens = matchNames(words);
      return {
        words: tokens.map(({ text, meaning }) => (meaning ? 'vehicle' : text)),
        vehicleIds: [...new Set(tokens.flatMap(({ meaning }) => meaning ?? []))],
      };
    },
  };
}
