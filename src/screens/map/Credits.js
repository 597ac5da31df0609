import { StyleSheet, View } from 'react-native';

import { toLocalDate } from '../../../domain/dates';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { useOpenLink } from '../../hooks/useOpenLink';

/** Names the sources of a search `result`, with the links and the date that their licences require. */
export function Credits({ result: { credits, updatedAt } }) {
  const formatter = useFormatter();
  const openLink = useOpenLink();
  if (credits.length === 0) return null;

  return (
    <View style={styles.credits}>
      <AppText variant="caption" color={colors.textSecondaryOnGrey}>
        Updated {formatter.formatDate(toLocalDate(updatedAt))}, {formatter.formatTime(updatedAt)}
      </AppText>
      <View style={styles.links}>
        {credits.map(({ name, licence, url }) => (
          <Touchable key={url} role="link" style={styles.link} onPress={() => openLink(url)}>
            <AppText variant="caption" color={colors.textSecondaryOnGrey} style={styles.linkText}>
              {name}
            </AppText>
            <AppText variant="caption" color={colors.textSecondaryOnGrey}>
              {licence}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { paddingTop: spacing.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
