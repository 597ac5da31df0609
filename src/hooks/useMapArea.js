import { useState } from 'react';

import { hasAreaChanged, isAreaTooLarge } from '../../domain/map/searchArea';
import { useRememberMapPreferences } from './useMapPreferences';

/** Tracks the bounds that the map of `mapRef` shows, and those that the results are for. */
export function useMapArea(mapRef, initialArea) {
  const rememberPreferences = useRememberMapPreferences();
  const [visibleArea, setVisibleArea] = useState(initialArea);
  const [searchedArea, setSearchedArea] = useState(initialArea);

  function updateVisibleArea(area) {
    setVisibleArea(area);
    // Zooming in from the whole country searches at once, since there is no result to replace.
    setSearchedArea((current) => (isAreaTooLarge(current) ? area : current));
    rememberPreferences({ area });
  }

  function moveToArea(area) {
    mapRef.current?.fitBounds(area);
    updateVisibleArea(area);
    setSearchedArea(area);
  }

  const hasMoved = hasAreaChanged(visibleArea, searchedArea);
  const isTooLarge = isAreaTooLarge(visibleArea);

  return {
    visibleArea,
    searchedArea,
    hasMoved,
    isTooLarge,
    updateVisibleArea,
    moveToArea,
    searchVisibleArea() {
      if (hasMoved && !isTooLarge) setSearchedArea(visibleArea);
    },
  };
}
