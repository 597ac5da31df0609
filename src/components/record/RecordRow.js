import CloudOff from 'lucide-react-native/icons/cloud-off';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { StyleSheet, View } from 'react-native';

import { formatRecordTitle, joinDetails } from '../../../domain/formatting/records';
import { RECURRENCE_LABELS } from '../../../domain/recurrence';
import { colors, spacing, tones } from '../../constants/theme';
import { useFormatter, useVehicle } from '../../context/AccountContext';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { getRecordIcon } from './recordIcons';

function Note({ icon: Icon, label, color = colors.textSecondary, children }) {
  return (
    <View aria-label={label} style={styles.note}>
      {Icon ? <Icon color={color} size={13} /> : null}
      <AppText variant="detail" color={color}>
        {children}
      </AppText>
    </View>
  );
}

function RecordFigures({ record }) {
  const formatter = useFormatter();
  const { kind, amountMinor, currency, odometer, economy, energyType, attachmentCount } = record;
  const isRefund = amountMinor < 0;
  return (
    <View style={styles.figures}>
      <AppText variant="rowTitle" color={isRefund ? tones.success.text : colors.text}>
        {kind === 'odometer' && odometer !== null ? formatter.formatDistance(odometer) : null}
        {amountMinor === null ? null : formatter.formatMoney(amountMinor, currency)}
      </AppText>
      {economy ? <Note>{formatter.formatEconomy(economy, energyType)}</Note> : null}
      {isRefund ? <Note>Refund</Note> : null}
      {attachmentCount > 0 ? (
        <Note icon={Paperclip} label={`${attachmentCount} attached`}>
          {attachmentCount}
        </Note>
      ) : null}
      {record.isUnsynced ? <Note icon={CloudOff}>Not synced yet</Note> : null}
    </View>
  );
}

/** A record as a ListRow. `showsYear` is for lists that have no month headers. */
export function RecordRow({ record, showsYear, ...rowProps }) {
  const formatter = useFormatter();
  const vehicle = useVehicle(record.vehicleId);
  const { kind, date, odometer, intervalMonths, vendor } = record;
  const hasOdometerDetail = kind !== 'odometer' && odometer !== null;
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={getRecordIcon(record)} tone={kind} />}
      title={formatRecordTitle(record, formatter, vehicle?.type)}
      subtitle={joinDetails(
        showsYear ? formatter.formatDate(date) : formatter.formatShortDate(date),
        hasOdometerDetail
          ? formatter.formatDistance(odometer)
          : (RECURRENCE_LABELS[intervalMonths] ?? vendor),
      )}
      trailing={<RecordFigures record={record} />}
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
