import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createCountryArea, createNearbyArea } from '../../../domain/map/searchArea';
import { useAdapters } from '../../context/RuntimeContext';
import { useMapArea } from '../../hooks/useMapArea';
import { useMapFilters } from '../../hooks/useMapFilters';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { useIsOnline } from '../../hooks/useSync';
import { useUserPosition } from '../../hooks/useUserPosition';
import { PlaceSheet } from './details/PlaceSheet';
import { FilterBar } from './FilterBar';
import { getMapNotice } from './getMapNotice';
import { MapPane } from './MapPane';
import { PlaceList } from './PlaceList';
import { ResultsBar } from './ResultsBar';

// The height of the header, the filters and the results bar. The map corrects this estimate itself.
const CONTROLS_HEIGHT = 270;
const MIN_MAP_HEIGHT = 200;

export function MapContent({ preferences, showsList, onShowList }) {
  const { mapView } = useAdapters();
  const isOnline = useIsOnline();
  const { width, height } = useWindowDimensions();
  const aspectRatio = width / Math.max(height - CONTROLS_HEIGHT, MIN_MAP_HEIGHT);
  const mapRef = useRef(null);
  const [selectedPlaceId, setSelectedPlaceId] = useState(null);

  const [filters, setFilters] = useMapFilters(preferences);
  const area = useMapArea(mapRef, preferences.area ?? createCountryArea(aspectRatio));
  const location = useUserPosition((position, { isRequested }) => {
    // A late first position must not undo the user's own panning.
    if (isRequested || !area.hasMoved) area.moveToArea(createNearbyArea(position, aspectRatio));
  });
  const search = usePlaceSearch({ area: area.searchedArea, filters, position: location.position });

  function changeFilters(changes) {
    setFilters(changes);
    area.searchVisibleArea();
  }

  const selectPlace = ({ id }) => setSelectedPlaceId(id);
  // Read from the results, so that an open sheet shows each refresh.
  const selectedPlace = search.places.find(({ id }) => id === selectedPlaceId);
  const view = { area, filters, location, search };
  const notice = getMapNotice({ ...view, isOnline, hasMap: mapView.isAvailable, changeFilters });

  return (
    <>
      <FilterBar filters={filters} onChange={changeFilters} />
      <View style={styles.body}>
        {/* The map stays mounted under the list, which keeps its camera and its tiles. */}
        {mapView.isAvailable ? (
          <View aria-hidden={showsList} style={styles.body}>
            <MapPane
              {...view}
              mapRef={mapRef}
              notice={showsList ? null : notice}
              onSelectPlace={selectPlace}
            />
            <ResultsBar filters={filters} search={search} onPress={onShowList} />
          </View>
        ) : null}
        {showsList ? <PlaceList {...view} notice={notice} onSelectPlace={selectPlace} /> : null}
      </View>
      {selectedPlace ? (
        <PlaceSheet
          place={selectedPlace}
          result={search.query.data}
          filters={filters}
          onClose={() => setSelectedPlaceId(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
