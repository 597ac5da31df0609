import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { colors, spacing } from '../../constants/theme';

/** The icon, `title` and `message` that open the consent and the empty chat. */
export function Introduction({ title, message }) {
  return (
    <View style={styles.introduction}>
      <IconTile icon={MessageCircle} tone="primary" size={56} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText variant="secondary" color={colors.textSecondaryOnGrey} align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
