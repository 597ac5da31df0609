import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../constants/theme';

const BULLET_PATTERN = /^[•*-] /;

function Line({ text }) {
  if (text === '') return <View style={styles.gap} />;
  if (!BULLET_PATTERN.test(text)) return <AppText selectable>{text}</AppText>;
  return (
    <View style={styles.bullet}>
      <AppText aria-hidden variant="secondary" color={colors.primary}>
        •
      </AppText>
      <AppText selectable variant="secondary" color={colors.textLabel} style={styles.bulletText}>
        {text.replace(BULLET_PATTERN, '')}
      </AppText>
    </View>
  );
}

/** An answer's plain text, with its bullet lines indented. */
export function AnswerText({ text }) {
  return (
    <View aria-live="polite" style={styles.lines}>
      {text.split('\n').map((line, index) => (
        <Line key={index} text={line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  gap: { height: spacing.xs },
  bullet: { flexDirection: 'row', gap: spacing.sm },
  bulletText: { flex: 1 },
});
