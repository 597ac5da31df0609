import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, spacing } from '../constants/theme';

/** The `height` of the focused screen's Footer, or 0 when it has none. */
export const useFooterStore = create(() => ({ height: 0 }));

/** The bar at the foot of a screen that holds its main button. */
export function Footer({ children }) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useFooterStore.setState({ height });
      return () => useFooterStore.setState({ height: 0 });
    }, [height]),
  );
  return (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
