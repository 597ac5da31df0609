import { RECORD_DEFAULTS } from '../../../domain/records';
import { MissingScreen } from '../../components/MissingScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useToday, useVehicle } from '../../context/AccountContext';
import { useUsualEnergyType } from '../../hooks/useRecentRecords';
import { RecordEditor } from './RecordEditor';

function RecordEditorLoader({ vehicle, original, draft, scan }) {
  const today = useToday();
  const query = useUsualEnergyType(vehicle);
  if (query.data === undefined) {
    return (
      <Screen title="" leading="close">
        <QueryState query={query} />
      </Screen>
    );
  }
  const record = original ?? { ...RECORD_DEFAULTS, date: today, ...draft };
  const initialRecord = { ...record, energyType: record.energyType ?? query.data };
  return (
    <RecordEditor vehicle={vehicle} original={original} initialRecord={initialRecord} scan={scan} />
  );
}

/**
 * Params: `vehicleId`, then either `original`, the record to edit, or `draft`, the fields that a
 * new record starts with. With `scan` it is the Review form of a scan.
 */
export function RecordEditorScreen({ route }) {
  const { vehicleId, ...params } = route.params;
  const vehicle = useVehicle(vehicleId);
  if (!vehicle) return <MissingScreen subject="vehicle" />;
  return <RecordEditorLoader vehicle={vehicle} {...params} />;
}
