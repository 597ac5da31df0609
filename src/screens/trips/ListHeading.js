import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { colors, sizes, spacing } from '../../constants/theme';

/** A section's `title` beside the Button props of an optional `action`. */
export function ListHeading({ title, action }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" color={colors.textSecondaryOnGrey}>
        {title}
      </AppText>
      {action ? <Button variant="text" isCompact {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
    paddingLeft: spacing.xs,
  },
});
