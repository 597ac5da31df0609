import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';

import { formatRecordTitle } from '../../../domain/formatting/records';
import { capitalizeText } from '../../../domain/formatting/reminders';
import { joinPartLabels } from '../../../domain/parts/catalog';
import { ENERGY_TYPE_LABELS, EXPENSE_CATEGORY_LABELS } from '../../../domain/records';
import { getQuantityUnit } from '../../../domain/units';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { IconTile } from '../../components/IconTile';
import { getRecordIcon } from '../../components/record/recordIcons';
import { StatRow, StatTile } from '../../components/StatTile';
import { colors, spacing } from '../../constants/theme';
import { useFormatter, useUser } from '../../context/AccountContext';
import { getEnergyWording } from '../../formatting/energyWording';
import { getQuantityDecimalCount } from '../../formatting/inputs';
import { useReminders } from '../../hooks/useReminders';

const VENDOR_LABELS = { maintenance: 'Workshop', expense: 'Paid to' };

function getAuthorText({ authorId, authorName }, vehicle, userId) {
  if (authorId === userId) return vehicle.isShared || vehicle.role !== 'owner' ? 'You' : null;
  return authorName ?? 'A former member';
}

function listDetails(record, vehicle, formatter, { volumeUnit }) {
  const { kind, odometer, quantity, energyType, amountMinor } = record;
  const decimalCount = getQuantityDecimalCount(getQuantityUnit(energyType, volumeUnit));
  const wording = getEnergyWording(energyType);
  return [
    {
      label: 'Odometer',
      value: kind !== 'odometer' && odometer !== null && formatter.formatDistance(odometer),
    },
    { label: 'Fuel', value: energyType !== 'electricity' && ENERGY_TYPE_LABELS[energyType] },
    {
      label: 'Quantity',
      value: quantity && formatter.formatQuantity(quantity, energyType, decimalCount),
    },
    {
      label: 'Price',
      value: quantity && amountMinor !== null && formatter.formatUnitPrice(record),
    },
    { label: `Previous ${wording.fill}`, value: record.missedFill && 'Not logged' },
    { label: 'Category', value: record.title && EXPENSE_CATEGORY_LABELS[record.category] },
    { label: 'Parts', value: joinPartLabels(record.partIds, vehicle.type) },
    { label: VENDOR_LABELS[kind] ?? wording.vendorLabel, value: record.vendor },
  ];
}

function formatHeadline({ kind, odometer, amountMinor, currency }, formatter) {
  if (kind === 'odometer' && odometer !== null) return formatter.formatDistance(odometer);
  return amountMinor === null ? null : formatter.formatMoney(amountMinor, currency);
}

export function RecordSummary({ details: { record, vehicle, interval, isUnsynced } }) {
  const formatter = useFormatter();
  const user = useUser();
  const { data: reminders = [] } = useReminders(vehicle);
  const completedReminders = reminders.filter(({ id }) => record.reminderIds.includes(id));
  const headline = formatHeadline(record, formatter);
  const rows = [
    ...listDetails(record, vehicle, formatter, user),
    { label: 'Marked done', value: completedReminders.map(({ title }) => title).join(', ') },
    { label: 'Added by', value: getAuthorText(record, vehicle, user.id) },
  ];
  return (
    <>
      <Card style={styles.hero}>
        <IconTile icon={getRecordIcon(record)} tone={record.kind} size={56} />
        {headline ? (
          <AppText variant="display" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {headline}
          </AppText>
        ) : null}
        <AppText variant="bodyStrong" align="center">
          {formatRecordTitle(record, formatter, vehicle.type)}
        </AppText>
        <AppText variant="secondary" color={colors.textSecondary}>
          {capitalizeText(
            formatter.formatCalendarDate(record.date, {
              weekday: 'long',
              day: 'numeric',
              month: 'long',
              year: 'numeric',
            }),
          )}
        </AppText>
        {record.amountMinor < 0 ? <Badge tone="success" label="Refund" /> : null}
        {isUnsynced ? <Badge icon={CloudOff} label="Not synced yet" /> : null}
      </Card>
      {interval ? (
        <StatRow>
          <StatTile
            variant="dark"
            label="Consumption"
            value={formatter.formatEconomyValue(interval.economy, interval.energyType)}
            unit={formatter.getEconomySymbol(interval.energyType)}
          />
          <StatTile
            label="Since last full"
            value={formatter.formatDistanceValue(interval.distanceKm)}
            unit={formatter.distanceSymbol}
          />
        </StatRow>
      ) : null}
      {rows.some(({ value }) => value) ? (
        <Card isList>
          <DetailRows rows={rows} />
        </Card>
      ) : null}
      {record.notes ? (
        <Card style={styles.note}>
          <AppText variant="secondary" color={colors.textSecondary}>
            Note
          </AppText>
          <AppText selectable>{record.notes}</AppText>
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs + 2, paddingVertical: spacing.xl },
  note: { gap: spacing.xs },
});
