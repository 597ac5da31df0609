// Parts of the filters of expectations.js, on the demo logbook of 15 June 2026.

export const CLIO = { model: 'Clio' };
export const E208 = { model: 'e-208' };
export const FUEL = { kind: 'fuel' };
export const MAINTENANCE = { kind: 'maintenance' };

export const inPeriod = (from, to = from) => ({ from, to });
export const withPart = (key) => ({ partIds: (partIds) => partIds.includes(key) });

export const isOneOf =
  (...values) =>
  (value) =>
    values.includes(value);
export const isNot = (excludedValue) => (value) => value !== excludedValue;
export const isAbove = (min) => (value) => value > min;
export const isBetween = (min, max) => (value) => value >= min && value <= max;

export const THIS_YEAR = inPeriod('2026');
export const LAST_YEAR = inPeriod('2025');
export const LAST_MONTH = inPeriod('2026-05');
