import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, spacing, typography } from '../../../constants/theme';

const { lineHeight } = typography.caption;
const CHARACTER_WIDTH = 7;
const LABEL_GAP = 8;
const BUCKET_LABEL_WIDTH = 56;
// Each divides a year, so that January always has a label.
const MONTH_STRIDES = [1, 2, 3, 4, 6, 12];

const getMaxLabelWidth = (texts) =>
  CHARACTER_WIDTH * Math.max(...texts.map(({ length }) => length));

/** Returns the width that TickLabels needs to the left of the plot. */
export function getTickLabelWidth(texts) {
  return getMaxLabelWidth(texts) + spacing.sm;
}

// The layout is computed for this font size. The columns' accessible names hold the same values.
function AxisText(props) {
  return (
    <AppText variant="caption" color={colors.textSecondary} allowFontScaling={false} {...props} />
  );
}

export function TickLabels({ texts, positions }) {
  return (
    <View aria-hidden style={styles.ticks}>
      {texts.map((text, index) => (
        <AxisText key={text} style={[styles.tick, { top: positions[index] - lineHeight / 2 }]}>
          {text}
        </AxisText>
      ))}
    </View>
  );
}

/** Labels as many `columns` as fit, with the year under the first label of each year. */
export function BucketLabels({ columns, geometry: { width, columnWidth, getX } }) {
  const minStride = (getMaxLabelWidth(columns.map(({ label }) => label)) + LABEL_GAP) / columnWidth;
  const stride = MONTH_STRIDES.find((candidate) => candidate >= minStride) ?? Math.ceil(minStride);
  const labelledColumns = columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ ordinal }) => width > 0 && ordinal % stride === 0);
  const showsYears = columns[0].year !== columns.at(-1).year;
  return (
    <View aria-hidden style={{ height: (showsYears ? 2 : 1) * lineHeight }}>
      {labelledColumns.map(({ key, label, year, index }, labelIndex) => (
        <AxisText
          key={key}
          align="center"
          style={[styles.bucket, { left: getX(index) - BUCKET_LABEL_WIDTH / 2 }]}
        >
          {label}
          {showsYears && year !== labelledColumns[labelIndex - 1]?.year ? `\n${year}` : null}
        </AxisText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ticks: { position: 'absolute', top: 0, left: 0, right: 0 },
  tick: { position: 'absolute', left: 0 },
  bucket: { position: 'absolute', width: BUCKET_LABEL_WIDTH },
});
