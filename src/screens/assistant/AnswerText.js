import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../constants/theme';

const BULLET_PATTERN = /^[•*-] /;

// A bullet such as "Fuel: €2,020.18": a label, then a short value with a digit and no full stop.
const FIGURE_PATTERN = /^• (.+): (?=.*\d)(.{0,27}[^.”])$/;

function FigureLine({ label, value }) {
  return (
    <View accessible style={styles.bullet}>
      <AppText variant="secondary" color={colors.textLabel} style={styles.bulletText}>
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

function Line({ text }) {
  const [, label, value] = FIGURE_PATTERN.exec(text) ?? [];
  if (label) return <FigureLine label={label} value={value} />;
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

/** An answer's plain text, with its bullets indented and its figures aligned. */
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
  lines: { gap: 6 },
  gap: { height: spacing.xs },
  bullet: { flexDirection: 'row', gap: spacing.sm },
  bulletText: { flex: 1 },
});
