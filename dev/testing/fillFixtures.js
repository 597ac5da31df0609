import { addDays } from '../../domain/dates';

/**
 * Parses fills written as "odometer quantity flags", separated by semicolons and dated a day apart.
 * The flags are F (full), P (partial) and M (missed); "?" is an unknown number.
 */
export function parseFills(text, energyType = 'petrol') {
  const toNumber = (word) => (word === '?' ? null : Number(word));
  return text.split(';').map((part, index) => {
    const [odometer, quantity, ...flags] = part.trim().split(' ');
    return {
      id: `${energyType}-${index}`,
      kind: 'fuel',
      date: addDays('2026-06-01', index),
      odometer: toNumber(odometer),
      quantity: toNumber(quantity),
      energyType,
      fullTank: flags.includes('F'),
      missedFill: flags.includes('M'),
    };
  });
}
