import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../domain/text';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useAdapters } from '../../context/RuntimeContext';
import { NoticeCard } from './NoticeCard';
import { PlaceRow } from './PlaceRow';
import { SearchButton } from './SearchButton';
import { SEGMENTS } from './segments';
import { useMarkers } from './useMarkers';

export function MapPane({ mapRef, area, filters, location, search, notice, onSelectPlace }) {
  const { MapView } = useAdapters().mapView;
  const [initialBounds] = useState(area.visibleArea);
  const [stackedPlaces, setStackedPlaces] = useState([]);
  const markers = useMarkers({ visibleArea: area.visibleArea, filters, search });

  function pressMarker({ places, expansionBounds }) {
    if (expansionBounds) mapRef.current.fitBounds(expansionBounds);
    else if (places.length > 1) setStackedPlaces(places);
    else onSelectPlace(places[0]);
  }

  function selectStackedPlace(place) {
    setStackedPlaces([]);
    onSelectPlace(place);
  }

  return (
    <View style={styles.pane}>
      <MapView
        ref={mapRef}
        initialBounds={initialBounds}
        markers={markers}
        userPosition={location.position}
        onBoundsChange={area.updateVisibleArea}
        onMarkerPress={pressMarker}
      />
      <View style={styles.overlay}>
        {notice ? <NoticeCard {...notice} /> : null}
        <SearchButton area={area} location={location} query={search.query} />
      </View>
      <IconButton
        icon={LocateFixed}
        label="Go to my location"
        color={location.position ? colors.primary : colors.textLabel}
        size={22}
        style={styles.locateButton}
        onPress={location.locate}
      />
      <Sheet
        title={`${formatCount(stackedPlaces.length, SEGMENTS[filters.segment].noun)} here`}
        isOpen={stackedPlaces.length > 0}
        onClose={() => setStackedPlaces([])}
      >
        {stackedPlaces.map((place, index) => (
          <PlaceRow
            key={place.id}
            place={place}
            filters={filters}
            hasDivider={index > 0}
            onPress={() => selectStackedPlace(place)}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  overlay: { gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
  locateButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.xl,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
});
