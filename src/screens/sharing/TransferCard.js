import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { toLocalDate } from '../../../domain/dates';
import { joinDetails } from '../../../domain/formatting/records';
import { formatCount } from '../../../domain/text';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { VehicleIllustration } from '../../components/illustrations/VehicleIllustration';
import { Plate } from '../../components/vehicle/Plate';
import { colors, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';

const COUNTED_RESOURCES = ['record', 'document', 'reminder'];
const NEUTRAL_PAINT_INDEX = 1;

/** A pending transfer, for either party. `children` are its buttons. */
export function TransferCard({ transfer, message, children }) {
  const formatter = useFormatter();
  const { vehicleName, vehiclePlate, vehicleType, entityCounts, expiresAt } = transfer;
  const contents = COUNTED_RESOURCES.map(
    (name) => entityCounts[name] > 0 && formatCount(entityCounts[name], name),
  );
  const expiryDate = formatter.formatShortDate(toLocalDate(expiresAt));
  return (
    <Card>
      <View style={styles.vehicle}>
        <View style={styles.identity}>
          <Badge icon={Clock} tone="warning" label={`Open until ${expiryDate}`} />
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {vehicleName}
          </AppText>
          {vehiclePlate ? <Plate plate={vehiclePlate} /> : null}
        </View>
        <VehicleIllustration type={vehicleType} paintIndex={NEUTRAL_PAINT_INDEX} width={112} />
      </View>
      <View style={styles.texts}>
        <AppText variant="secondary">{message}</AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {joinDetails(...contents) || 'No records or documents yet'}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  vehicle: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  identity: { flex: 1, alignItems: 'flex-start', gap: 6 },
  texts: { gap: spacing.xs },
});
