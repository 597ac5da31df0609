import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { Button } from './Button';

/** Puts `buttons`, each Button props or false, side by side in equal widths. */
export function ButtonRow({ buttons, isCompact }) {
  return (
    <View style={styles.row}>
      {buttons.filter(Boolean).map((button) => (
        <Button key={button.label} isCompact={isCompact} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
