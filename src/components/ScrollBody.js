import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../constants/theme';
import { FAB_CLEARANCE } from './Fab';

/** Returns the content padding that keeps a list clear of the home bar and, with `hasFab`, the Fab. */
export function useContentPadding({ hasFab = false } = {}) {
  const insets = useSafeAreaInsets();
  return {
    padding: spacing.lg,
    paddingBottom: insets.bottom + (hasFab ? FAB_CLEARANCE : spacing.xl),
  };
}

/** Returns the `refreshControl` prop of a list from the result of `usePullToRefresh`. */
export function createRefreshControl(refresh) {
  return <RefreshControl {...refresh} colors={[colors.primary]} tintColor={colors.primary} />;
}

/** A screen's scrolling content: padded, with a gap between its children. */
export function ScrollBody({ children, refresh, hasFab }) {
  const padding = useContentPadding({ hasFab });
  return (
    <ScrollView
      contentContainerStyle={[styles.content, padding]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && createRefreshControl(refresh)}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
