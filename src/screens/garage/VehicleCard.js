import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';

import { getVehicleName } from '../../../domain/vehicles';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { getKindIcon } from '../../components/record/recordIcons';
import { Touchable } from '../../components/Touchable';
import { Plate } from '../../components/vehicle/Plate';
import { VehicleBackdrop } from '../../components/vehicle/VehicleBackdrop';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { getKindLabel, getMainEnergyType } from '../../formatting/energyWording';
import { useAddRecord } from '../../hooks/useAddRecord';
import { useUsualEnergyType } from '../../hooks/useRecentRecords';
import { useNextReminder } from '../../hooks/useReminders';
import { VehiclePhoto } from '../documents/VehiclePhoto';
import { NextReminderBadge } from '../reminders/NextReminderBadge';

const QUICK_RECORD_KINDS = ['fuel', 'expense', 'odometer'];

function QuickAction({ vehicle, kind, label, icon: Icon }) {
  const addRecord = useAddRecord();
  return (
    <Touchable
      aria-label={`${label}, ${getVehicleName(vehicle)}`}
      onPress={() => addRecord(vehicle, { kind })}
      style={styles.action}
    >
      <Icon color={colors.primaryDark} size={18} />
      <AppText
        variant="label"
        color={colors.primaryDark}
        numberOfLines={1}
        style={styles.actionLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function VehicleCard({ vehicle, paintIndex }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { data: energyType = getMainEnergyType(vehicle) } = useUsualEnergyType(vehicle);
  const reminder = useNextReminder(vehicle);
  const { id, type, plate, role, isShared, odometer, access } = vehicle;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Vehicle', { vehicleId: id })}>
        <View style={styles.picture}>
          <VehiclePhoto
            documentId={vehicle.photoDocId}
            fallback={<VehicleBackdrop type={type} paintIndex={paintIndex} />}
          />
        </View>
        <View style={styles.summary}>
          <View style={styles.line}>
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
              {getVehicleName(vehicle)}
            </AppText>
            <Figure
              value={formatter.formatDistanceValue(odometer)}
              unit={formatter.distanceSymbol}
            />
          </View>
          {plate || reminder ? (
            <View style={[styles.line, styles.wrappingLine]}>
              {plate ? <Plate plate={plate} /> : null}
              {reminder ? <NextReminderBadge reminder={reminder} /> : null}
            </View>
          ) : null}
        </View>
        <View style={styles.badges}>
          {isShared || role !== 'owner' ? (
            <Badge icon={Users} tone="info" label="Shared" style={styles.badge} />
          ) : null}
          {access.isReadOnly ? <Badge icon={Lock} label="Read-only" style={styles.badge} /> : null}
        </View>
      </Touchable>
      {access.canWrite ? (
        <View style={styles.actions}>
          {QUICK_RECORD_KINDS.map((kind) => (
            <QuickAction
              key={kind}
              vehicle={vehicle}
              kind={kind}
              label={getKindLabel({ kind, energyType })}
              icon={getKindIcon({ kind, energyType })}
            />
          ))}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  picture: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  badges: {
    position: 'absolute',
    top: spacing.sm + 2,
    left: spacing.sm + 2,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  badge: { backgroundColor: colors.card },
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  wrappingLine: { flexWrap: 'wrap' },
  name: { flex: 1 },
  actions: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.screen },
  action: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  actionLabel: { flexShrink: 1 },
});
