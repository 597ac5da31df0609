import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';

import { RECURRENCE_LABELS } from '../../../domain/recurrence';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useAddRecord } from '../../hooks/useAddRecord';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { deleteRecord, undoDeleteRecord } from '../../services/records';

/** A copy is dated today and has no odometer, which belongs to the original's day. */
function createCopyDraft(record) {
  const { kind, amountMinor, currency, quantity, energyType, fullTank } = record;
  const { category, title, vendor, notes, partIds } = record;
  return {
    kind,
    amountMinor,
    currency,
    quantity,
    energyType,
    fullTank,
    category,
    title,
    vendor,
    notes,
    partIds,
  };
}

export function RecordActions({ details: { record, vehicle, series, access } }) {
  const navigation = useNavigation();
  const leaveScreen = useLeaveScreen();
  const addRecord = useAddRecord();
  const remove = useUndoableDelete({
    label: 'Record',
    remove: deleteRecord,
    restore: undoDeleteRecord,
  });

  function leaveAndDelete() {
    leaveScreen();
    remove.run(record.id);
  }

  const rows = [
    series && {
      icon: Repeat,
      title: 'Recurring expense',
      value: series.endDate ? 'Stopped' : RECURRENCE_LABELS[series.intervalMonths],
      onPress: () => navigation.navigate('RecurringExpenses', { vehicleId: vehicle.id }),
    },
    vehicle.access.canWrite &&
      record.kind !== 'odometer' && {
        icon: Copy,
        title: 'Duplicate',
        onPress: () => addRecord(vehicle, createCopyDraft(record)),
      },
    access.canDelete && {
      icon: Trash,
      title: 'Delete',
      titleColor: colors.primaryDark,
      trailing: null,
      onPress: leaveAndDelete,
    },
  ].filter(Boolean);

  if (rows.length === 0) return null;
  return (
    <Card isList>
      {rows.map((row, index) => (
        <ListRow key={row.title} {...row} hasDivider={index > 0} />
      ))}
    </Card>
  );
}
