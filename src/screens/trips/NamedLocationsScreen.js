import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useAccount } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import {
  deleteNamedLocation,
  listNamedLocations,
  saveNamedLocation,
} from '../../services/trips/namedLocations';
import { LocationNameDialog } from './LocationNameDialog';

function LocationRow({ location, hasDivider, onRename, onDelete }) {
  return (
    <ListRow
      icon={MapPin}
      title={location.name}
      hasDivider={hasDivider}
      trailing={
        <>
          <IconButton
            icon={Pencil}
            size={20}
            label={`Rename ${location.name}`}
            onPress={onRename}
          />
          <IconButton icon={Trash} size={20} label={`Forget ${location.name}`} onPress={onDelete} />
        </>
      }
    />
  );
}

export function NamedLocationsScreen() {
  const account = useAccount();
  const query = useLocalQuery(['namedLocations'], listNamedLocations);
  const [renamedLocation, setRenamedLocation] = useState(null);
  const restore = useAction((location) => saveNamedLocation(account, location));
  const remove = useAction(async (location) => {
    await deleteNamedLocation(account, location.id);
    showToast('Place forgotten.', {
      action: { label: 'Undo', onPress: () => restore.run(location) },
    });
  });

  return (
    <Screen title="Your places" subtitle="Kept on this phone only">
      <QueryState query={query}>
        {(locations) => (
          <ScrollBody>
            {locations.length === 0 ? (
              <EmptyState
                icon={MapPin}
                title="No places yet"
                message="Open a recorded trip and name its start or end, such as Home or Office."
              />
            ) : (
              <Card isList>
                {locations.map((location, index) => (
                  <LocationRow
                    key={location.id}
                    location={location}
                    hasDivider={index > 0}
                    onRename={() => setRenamedLocation(location)}
                    onDelete={() => remove.run(location)}
                  />
                ))}
              </Card>
            )}
          </ScrollBody>
        )}
      </QueryState>
      {renamedLocation ? (
        <LocationNameDialog location={renamedLocation} onClose={() => setRenamedLocation(null)} />
      ) : null}
    </Screen>
  );
}
