import { Platform } from 'react-native';

export const TRIP_ERROR_MESSAGES = {
  trip_overlap: 'You already have a trip then. Change the times.',
  not_mergeable: 'These two trips can no longer be merged.',
  reading_between: 'You entered the mileage between these trips, so they have to stay separate.',
};

export const ALWAYS_OPTION = Platform.select({ android: 'Allow all the time', default: 'Always' });

/** What the user has to change, for each result of `findAccessProblem`. */
export const ACCESS_PROBLEM_MESSAGES = {
  services: 'Location is turned off on this phone. Turn it on in Settings.',
  permission: `Kilomark can’t use your location. Set it to “${ALWAYS_OPTION}” in Settings.`,
  precision: 'An approximate location can’t measure a drive. Turn on precise location in Settings.',
  background: `To notice a drive while the app is closed, set location to “${ALWAYS_OPTION}” in Settings.`,
};
