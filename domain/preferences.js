export const MAX_DISPLAY_NAME_LENGTH = 60;
const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;

export const DEFAULT_PREFERENCES = {
  units: 'km',
  volumeUnit: 'l',
  economyUnit: 'lPer100Km',
  currency: 'EUR',
};

const UNITS_BY_REGION = {
  US: { units: 'mi', volumeUnit: 'usGal', economyUnit: 'mpgUs' },
  GB: { units: 'mi', volumeUnit: 'l', economyUnit: 'mpgUk' },
  BR: { economyUnit: 'kmPerL' },
  IN: { economyUnit: 'kmPerL' },
  JP: { economyUnit: 'kmPerL' },
  KR: { economyUnit: 'kmPerL' },
  MX: { economyUnit: 'kmPerL' },
};

/** Returns the units and currency that a new account starts with in the phone's locale. */
export function getLocalePreferences({ regionCode, currencyCode }) {
  return {
    ...DEFAULT_PREFERENCES,
    ...UNITS_BY_REGION[regionCode],
    currency: currencyCode ?? DEFAULT_PREFERENCES.currency,
  };
}

export function normalizeEmail(text) {
  return text.trim().toLowerCase();
}

export function isEmailAddress(text) {
  return (
    text.length <= MAX_EMAIL_LENGTH &&
    /^[^\s@,;:<>()[\]"\\]+@(?:[^\s@,;:<>()[\]"\\.]+\.)+[^\s@,;:<>()[\]"\\.]{2,}$/.test(text)
  );
}
