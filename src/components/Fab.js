import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '../constants/theme';
import { IconButton } from './IconButton';

const FAB_SIZE = 56;
export const FAB_CLEARANCE = FAB_SIZE + 2 * spacing.lg;

export function Fab({ icon = Plus, label, onPress }) {
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      icon={icon}
      label={label}
      color={colors.onPrimary}
      onPress={onPress}
      style={[styles.fab, { bottom: insets.bottom + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
});
