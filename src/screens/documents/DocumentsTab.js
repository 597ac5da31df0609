import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Fab } from '../../components/Fab';
import { QueryState } from '../../components/QueryState';
import { ScrollBody } from '../../components/ScrollBody';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePullToRefresh } from '../../hooks/useSync';
import { listVehicleDocuments } from '../../services/documents/documents';
import { DocumentGrid } from './DocumentGrid';
import { SourceSheet } from './SourceSheet';

function NoDocuments({ refresh, onAdd }) {
  return (
    <ScrollBody refresh={refresh}>
      <EmptyState
        icon={FolderOpen}
        title="No documents yet"
        message={
          onAdd
            ? 'Keep invoices, insurance papers and photos with the vehicle.'
            : 'Invoices, papers and photos of this vehicle will appear here.'
        }
        action={onAdd && { label: 'Add a document', onPress: onAdd }}
      />
    </ScrollBody>
  );
}

export function DocumentsTab({ vehicle }) {
  const navigation = useNavigation();
  const refresh = usePullToRefresh();
  const [isAdding, setIsAdding] = useState(false);
  const query = useLocalQuery(['vehicleDocuments', vehicle.id], (account) =>
    listVehicleDocuments(account, vehicle.id),
  );
  const startAdding = vehicle.access.canWrite ? () => setIsAdding(true) : null;

  return (
    <>
      <QueryState query={query}>
        {(documents) =>
          documents.length === 0 ? (
            <NoDocuments refresh={refresh} onAdd={startAdding} />
          ) : (
            <DocumentGrid documents={documents} refresh={refresh} />
          )
        }
      </QueryState>
      {startAdding && query.data?.length > 0 ? (
        <Fab label="Add a document" onPress={startAdding} />
      ) : null}
      <SourceSheet
        isOpen={isAdding}
        title="Add a document"
        kind="photo"
        onPick={(file) => navigation.navigate('DocumentEditor', { vehicleId: vehicle.id, file })}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
