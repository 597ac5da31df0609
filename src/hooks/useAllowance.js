import { useIsFocused } from '@react-navigation/native';

import { getDefaultYear, listAllowanceYears } from '../../domain/allowance/report';
import { useToday } from '../context/AccountContext';
import { downloadTaxScales, loadAllowanceYear } from '../services/allowance/allowance';
import { getFirstTripDate } from '../services/trips/tripQueries';
import { useLocalQuery } from './useLocalQuery';
import { useServerQuery } from './useServerQuery';

/** Its data is that of `loadAllowanceYear`, with the `years` on offer. Null selects the default. */
export function useAllowanceYear(selectedYear) {
  const today = useToday();
  // A drawer screen stays mounted, and would otherwise read a year of trips after every write.
  const enabled = useIsFocused();
  // Offline this fails, and the scales on the phone apply.
  useServerQuery(['taxScales'], downloadTaxScales, { enabled });

  async function loadYear(account) {
    const dates = { today, firstTripDate: await getFirstTripDate(account) };
    const yearData = await loadAllowanceYear(account, selectedYear ?? getDefaultYear(dates));
    return { ...yearData, years: listAllowanceYears(dates) };
  }

  return useLocalQuery(['allowance', selectedYear, today], loadYear, { enabled });
}
