import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { getSearchCriteria } from '../../domain/map/filters';
import { listCheapestStations } from '../../domain/map/prices';
import { isAreaTooLarge } from '../../domain/map/searchArea';
import { useAdapters } from '../context/RuntimeContext';
import { searchPlaces, sortByDistance } from '../services/map/searchPlaces';
import { useServerQuery } from './useServerQuery';

const REFRESH_INTERVAL_MS = 2 * 60_000;
const FEED_LOADING_INTERVAL_MS = 5000;
const NO_PLACES = [];

const getRefreshIntervalMs = ({ state }) =>
  state.data?.status === 'loading' ? FEED_LOADING_INTERVAL_MS : REFRESH_INTERVAL_MS;

/** Returns the `query`, its `places` nearest first, and the `cheapestStations` for the fuel filter. */
export function usePlaceSearch({ area, filters, position }) {
  const { clock } = useAdapters();
  const isFocused = useIsFocused();
  const criteria = getSearchCriteria(filters);
  const query = useServerQuery(
    ['places', area, criteria],
    (account, { signal }) => searchPlaces(account, { area, criteria, signal }),
    {
      enabled: isFocused && !isAreaTooLarge(area),
      staleTime: FEED_LOADING_INTERVAL_MS,
      refetchInterval: getRefreshIntervalMs,
      // The markers stay during a new search, unless they are of another kind.
      placeholderData: (previous) =>
        previous?.segment === criteria.segment ? previous : undefined,
    },
  );

  const items = query.data?.items ?? NO_PLACES;
  const { fuel } = criteria;
  const places = useMemo(() => sortByDistance(items, position), [items, position]);
  const cheapestStations = useMemo(
    () => (fuel ? listCheapestStations(places, fuel, clock.now()) : NO_PLACES),
    [places, fuel, clock],
  );
  return { query, places, cheapestStations };
}
