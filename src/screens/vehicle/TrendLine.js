import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { colors, spacing, tones } from '../../constants/theme';

const HEIGHT = 84;
const INSET = 7;
const BASE_HEIGHT = 18;
// The least value range drawn, as a share of the maximum, so that noise does not look like a trend.
const MIN_RANGE_RATIO = 0.15;

function getCoordinates(points, width) {
  const values = points.map(({ value }) => value);
  const maximum = Math.max(...values);
  const minimum = Math.min(...values);
  const range = Math.max(maximum - minimum, MIN_RANGE_RATIO * maximum);
  const topValue = (minimum + maximum + range) / 2;
  return values.map((value, index) => [
    INSET + (index * (width - 2 * INSET)) / (values.length - 1),
    INSET + ((topValue - value) / range) * (HEIGHT - INSET - BASE_HEIGHT),
  ]);
}

/** Draws two or more `points` of `{ value, label, valueText }`, with the labels of three of them. */
export function TrendLine({ points }) {
  const [width, setWidth] = useState(0);
  const coordinates = getCoordinates(points, width);
  const [lastX, lastY] = coordinates.at(-1);
  const line = coordinates.join(' ');
  const labelIndexes = new Set([0, Math.floor(points.length / 2), points.length - 1]);
  return (
    <View
      accessible
      role="img"
      aria-label={points.map(({ label, valueText }) => `${label}: ${valueText}`).join(', ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Polygon
          points={`${INSET},${HEIGHT} ${line} ${lastX},${HEIGHT}`}
          fill={tones.fuel.tint}
          opacity={0.6}
        />
        <Polyline
          points={line}
          fill="none"
          stroke={tones.fuel.solid}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle
          cx={lastX}
          cy={lastY}
          r={5}
          fill={tones.fuel.solid}
          stroke={colors.card}
          strokeWidth={2}
        />
      </Svg>
      <View style={styles.labels}>
        {[...labelIndexes].map((index) => (
          <AppText key={index} variant="caption" color={colors.textSecondary}>
            {points[index].label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
});
