import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFormatter } from '../../context/AccountContext';
import { useAdapters } from '../../context/RuntimeContext';
import {
  createClusterIndex,
  createSingleGroup,
  listPlaceGroups,
} from '../../services/map/clusterPlaces';
import { describeMarker } from './describeMarker';
import { MarkerPill } from './MarkerPill';
import { SEGMENTS } from './segments';

/** Returns the map adapter's markers, each with its `places` and `expansionBounds`. */
export function useMarkers({ visibleArea, filters, search: { places, cheapestStations } }) {
  const { clock } = useAdapters();
  const formatter = useFormatter();
  const { width } = useWindowDimensions();
  const { clusterRadius } = SEGMENTS[filters.segment];

  // The nearest of the cheapest stations is never hidden in a cluster.
  const [cheapestStation] = cheapestStations;
  const index = useMemo(
    () =>
      createClusterIndex(
        places.filter((place) => place !== cheapestStation),
        clusterRadius,
      ),
    [places, cheapestStation, clusterRadius],
  );
  const groups = listPlaceGroups(index, visibleArea, width);
  if (cheapestStation) groups.push(createSingleGroup(cheapestStation));

  const context = { filters, cheapestStations, formatter, nowMs: clock.now() };
  return groups.map((group) => {
    const { label, zIndex, pill } = describeMarker(group.places, context);
    // The label and the text together determine the content.
    const key = [group.places[0].id, label, pill.text].join('|');
    return { ...group, key, label, zIndex, content: <MarkerPill {...pill} /> };
  });
}
