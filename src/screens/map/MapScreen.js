import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';

import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../context/RuntimeContext';
import { useMapPreferences } from '../../hooks/useMapPreferences';
import { MapContent } from './MapContent';

export function MapScreen() {
  const { mapView } = useAdapters();
  const preferencesQuery = useMapPreferences();
  const [showsList, setShowsList] = useState(!mapView.isAvailable);

  const toggleAction = {
    ...(showsList ? { icon: MapIcon, label: 'Show map' } : { icon: List, label: 'Show list' }),
    onPress: () => setShowsList(!showsList),
  };

  return (
    <Screen title="Map" leading="menu" actions={[mapView.isAvailable && toggleAction]}>
      <QueryState query={preferencesQuery}>
        {(preferences) => (
          <MapContent
            preferences={preferences}
            showsList={showsList}
            onShowList={() => setShowsList(true)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
