import { useState } from 'react';

import { getPresetFilters } from '../../domain/map/filters';
import { useVehicles } from '../context/AccountContext';
import { useRememberMapPreferences } from './useMapPreferences';

// These follow from the user's vehicle, whereas a profession follows from today's need.
const REMEMBERED_FILTER_NAMES = ['fuel', 'connector'];

function pickRememberedFilters(values) {
  const entries = Object.entries(values);
  return Object.fromEntries(entries.filter(([name]) => REMEMBERED_FILTER_NAMES.includes(name)));
}

/** Returns `[filters, changeFilters]`: the user's choices over the presets of their first vehicle. */
export function useMapFilters(preferences) {
  const [vehicle] = useVehicles();
  const rememberPreferences = useRememberMapPreferences();
  const [choices, setChoices] = useState(() => pickRememberedFilters(preferences));

  function changeFilters(changes) {
    setChoices((current) => ({ ...current, ...changes }));
    rememberPreferences(pickRememberedFilters(changes));
  }

  return [{ ...getPresetFilters(vehicle), ...choices }, changeFilters];
}
