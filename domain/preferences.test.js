import { getLocalePreferences } from './preferences.js';

test.each([
  ['FR', 'EUR', { units: 'km', volumeUnit: 'l', economyUnit: 'lPer100Km', currency: 'EUR' }],
  ['GB', 'GBP', { units: 'mi', volumeUnit: 'l', economyUnit: 'mpgUk', currency: 'GBP' }],
  ['US', 'USD', { units: 'mi', volumeUnit: 'usGal', economyUnit: 'mpgUs', currency: 'USD' }],
  [null, null, { units: 'km', volumeUnit: 'l', economyUnit: 'lPer100Km', currency: 'EUR' }],
])(
  'a phone in the region %s with the currency %s has its defaults',
  (regionCode, currencyCode, expected) => {
    expect(getLocalePreferences({ regionCode, currencyCode })).toEqual(expected);
  },
);
