import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { illustrationColors, spacing } from '../../constants/theme';
import { VehicleIllustration } from '../illustrations/VehicleIllustration';

/** The picture of a vehicle that has no photo. */
export function VehicleBackdrop({ type, paintIndex }) {
  return (
    <LinearGradient colors={illustrationColors.backdrop} style={styles.backdrop}>
      <VehicleIllustration type={type} paintIndex={paintIndex} width={250} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
