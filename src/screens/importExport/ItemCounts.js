import Bell from 'lucide-react-native/icons/bell';
import Car from 'lucide-react-native/icons/car';
import Cog from 'lucide-react-native/icons/cog';
import FileText from 'lucide-react-native/icons/file-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';

import { sumBy } from '../../../domain/numbers';
import { RECORD_KINDS } from '../../../domain/records';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RECORD_KIND_ICONS } from '../../components/record/recordIcons';
import { useFormatter } from '../../context/AccountContext';

// `counts` maps the record kinds and the list names of an export to numbers.

const describeKind = (kind, label) => ({ label, icon: RECORD_KIND_ICONS[kind], tone: kind });

const ITEM_TYPES = {
  vehicles: { label: 'Vehicles', icon: Car, tone: 'primary' },
  fuel: describeKind('fuel', 'Fill-ups'),
  maintenance: describeKind('maintenance', 'Maintenance'),
  expense: describeKind('expense', 'Expenses'),
  odometer: describeKind('odometer', 'Mileage readings'),
  recurringExpenses: { label: 'Recurring expenses', icon: Repeat, tone: 'expense' },
  trips: { label: 'Trips', icon: Route, tone: 'info' },
  updatedTrips: { label: 'Trip purposes and destinations', icon: Route, tone: 'info' },
  reminders: { label: 'Reminders', icon: Bell, tone: 'warning' },
  partLives: { label: 'Service lives', icon: Cog, tone: 'neutral' },
  documents: { label: 'Documents', icon: FileText, tone: 'neutral' },
};

export const countItems = (counts) => sumBy(Object.values(counts), (count) => count);

const countRecords = (counts) => sumBy(RECORD_KINDS, (kind) => counts[kind] ?? 0);

export function formatGroupedCount(count, noun, formatter) {
  return `${formatter.formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "62 records", or "70 items" when there is more than records and their new vehicles. */
export function describeCounts(counts, formatter) {
  const recordCount = countRecords(counts);
  const hasRecordsOnly = recordCount > 0 && recordCount + counts.vehicles === countItems(counts);
  return hasRecordsOnly
    ? formatGroupedCount(recordCount, 'record', formatter)
    : formatGroupedCount(countItems(counts), 'item', formatter);
}

export function ItemCounts({ counts }) {
  const formatter = useFormatter();
  const names = Object.keys(ITEM_TYPES).filter((name) => counts[name] > 0);
  return (
    <Card isList>
      {names.map((name, index) => (
        <ListRow
          key={name}
          leading={<IconTile icon={ITEM_TYPES[name].icon} tone={ITEM_TYPES[name].tone} size={32} />}
          title={ITEM_TYPES[name].label}
          trailing={<AppText variant="rowTitle">{formatter.formatNumber(counts[name])}</AppText>}
          hasDivider={index > 0}
        />
      ))}
    </Card>
  );
}
