import { StyleSheet, View } from 'react-native';

import { MIN_RELIABLE_CONFIDENCE } from '../../../domain/documents/scans';
import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';

function ConfidenceBadge({ confidence }) {
  const isDoubtful = confidence < MIN_RELIABLE_CONFIDENCE;
  const percent = `${Math.floor(confidence * 100)}%`;
  return (
    <Badge
      tone={isDoubtful ? 'warning' : 'success'}
      label={isDoubtful ? `Check · ${percent}` : percent}
    />
  );
}

/** A label above a control, with its `error` or `hint` below. A scanned value has a `confidence`. */
export function Field({ label, hint, error, confidence, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="label" color={colors.textLabel} style={styles.label}>
          {label}
        </AppText>
        {confidence === undefined ? null : <ConfidenceBadge confidence={confidence} />}
      </View>
      {children}
      {error || hint ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="detail"
          color={error ? tones.danger.text : colors.textSecondary}
        >
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** Returns the style of the box that a field's control sits in. */
export function getFrameStyle({ error, confidence, isFocused, isDerived }) {
  return [
    styles.frame,
    isDerived && styles.derivedFrame,
    confidence < MIN_RELIABLE_CONFIDENCE && styles.doubtfulFrame,
    isFocused && styles.focusedFrame,
    Boolean(error) && styles.invalidFrame,
  ];
}

/** Puts fields side by side, in equal widths. */
export function FieldRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

/** The `style` of a field inside a FieldRow. */
export const FIELD_IN_ROW = { flex: 1, minWidth: 0 };

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: spacing.sm + 2 },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  derivedFrame: { backgroundColor: colors.cardMuted },
  doubtfulFrame: { borderColor: tones.warning.solid, backgroundColor: tones.warning.tint },
  focusedFrame: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalidFrame: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
});
