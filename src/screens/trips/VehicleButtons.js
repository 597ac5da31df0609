import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getShortVehicleName, listQuickVehicles } from '../../../domain/trips/suggestions';
import { getVehicleName } from '../../../domain/vehicles';
import { AppText } from '../../components/AppText';
import { OptionSheet } from '../../components/OptionSheet';
import { Touchable } from '../../components/Touchable';
import { toVehicleOptions } from '../../components/vehicle/vehicleOptions';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useRankedVehicles } from '../../hooks/useTrips';

const REJECT_OPTION = {
  value: 'reject',
  label: 'Not my vehicle',
  subtitle: 'A bus, a train, a bike or a lift. The trip is deleted.',
  icon: BusFront,
};

/** Three of these share 256 points on a small phone, which a Button's margins do not allow. */
function ChoiceButton({ label, isPrimary, ...props }) {
  const color = isPrimary ? colors.onPrimary : colors.textLabel;
  return (
    <Touchable {...props} style={[styles.button, isPrimary && styles.primaryButton]}>
      {isPrimary ? <Check color={color} size={16} style={styles.icon} /> : null}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * Confirms in one tap: the likeliest vehicles, then "Other…" for all of them and,
 * with `onReject`, "Not my vehicle".
 */
export function VehicleButtons({ suggestedVehicleId, onSelect, onReject }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const vehicles = useRankedVehicles();
  if (!vehicles) return <View style={styles.row} />;
  const quickVehicles = listQuickVehicles(vehicles, suggestedVehicleId);

  const sheetOptions = [...toVehicleOptions(vehicles), ...(onReject ? [REJECT_OPTION] : [])];

  function selectOption(vehicleId) {
    if (vehicleId === REJECT_OPTION.value) onReject();
    else onSelect(vehicles.find(({ id }) => id === vehicleId));
  }

  return (
    <View style={styles.row}>
      {quickVehicles.map((vehicle, index) => (
        <ChoiceButton
          key={vehicle.id}
          label={getShortVehicleName(vehicle, vehicles)}
          aria-label={`Confirm with ${getVehicleName(vehicle)}`}
          isPrimary={index === 0}
          onPress={() => onSelect(vehicle)}
        />
      ))}
      {vehicles.length === 0 ? (
        <ChoiceButton
          label="Add a vehicle"
          onPress={() => navigation.navigate('VehicleEditor', {})}
        />
      ) : null}
      {onReject || vehicles.length > quickVehicles.length ? (
        <ChoiceButton label="Other…" onPress={() => setIsSheetOpen(true)} />
      ) : null}
      <OptionSheet
        isOpen={isSheetOpen}
        title="Which vehicle did you drive?"
        options={sheetOptions}
        onSelect={selectOption}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  primaryButton: { borderColor: colors.primary, backgroundColor: colors.primary },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
