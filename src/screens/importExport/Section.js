import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';

/** Keeps a SectionHeader closer to its cards than a form keeps its fields. */
export function Section({ children, ...headerProps }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
