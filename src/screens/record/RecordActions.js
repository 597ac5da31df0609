import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';

import { RECURRENCE_LABELS } from '../../../domain/recurrence';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useAddRecord } from '../../hooks/useAddRecord';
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
  const account = useAccount();
  const addRecord = useAddRecord();

  const undo = useAction(async () => {
    const isRestored = await undoDeleteRecord(account, record.id);
    showToast(isRestored ? 'Record restored.' : 'It’s too late to undo this.', {
      isError: !isRestored,
    });
  });

  const remove = useAction(async () => {
    await deleteRecord(account, record.id);
    navigation.goBack();
    showToast('Record deleted.', { action: { label: 'Undo', onPress: undo.run } });
  });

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
      onPress: remove.run,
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
