import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Rect } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { BucketLabels, getTickLabelWidth, TickLabels } from './AxisLabels';
import { Tooltip } from './Tooltip';

const PLOT_HEIGHT = 152;
const PLOT_INSET = 8;
const SCRUB_START_DISTANCE = 10;

function createGeometry(width, columnCount, ticks) {
  const columnWidth = width / columnCount;
  const scale = (PLOT_HEIGHT - 2 * PLOT_INSET) / (ticks.at(-1) - ticks[0]);
  return {
    width,
    columnWidth,
    getX: (index) => (index + 0.5) * columnWidth,
    getY: (value) => PLOT_INSET + (ticks.at(-1) - value) * scale,
  };
}

/** Columns can be narrower than a finger, so sliding sideways also moves the selection. */
function createScrubGesture({ columnWidth }, columnCount, setHasScrubbed, onSelect) {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_START_DISTANCE, SCRUB_START_DISTANCE])
    .failOffsetY([-SCRUB_START_DISTANCE, SCRUB_START_DISTANCE])
    .onBegin(() => setHasScrubbed(false))
    .onStart(() => setHasScrubbed(true))
    .onUpdate(({ x }) =>
      onSelect(Math.min(columnCount - 1, Math.max(0, Math.floor(x / columnWidth)))),
    );
}

function Grid({ geometry: { width, columnWidth, getY }, ticks, selectedIndex }) {
  return (
    <>
      {selectedIndex === null ? null : (
        <Rect
          x={selectedIndex * columnWidth}
          width={columnWidth}
          height={PLOT_HEIGHT - PLOT_INSET}
          rx={4}
          fill={colors.screen}
        />
      )}
      {ticks.map((tick) => (
        <Line
          key={tick}
          x2={width}
          y1={getY(tick)}
          y2={getY(tick)}
          stroke={tick === 0 ? colors.borderStrong : colors.border}
        />
      ))}
    </>
  );
}

/**
 * The axes, grid, selection and tooltip of a chart; `children(geometry)` draws its SVG marks.
 * `columns` comes from `useChartColumns`, and `describeColumn(index)` returns a column's value as text.
 */
export function ChartFrame({
  columns,
  axis: { ticks, decimalCount },
  formatTick,
  describeColumn,
  selectedIndex,
  onSelect,
  children,
}) {
  const [width, setWidth] = useState(0);
  // The release that ends a slide must not count as a tap on the column where it began.
  const [hasScrubbed, setHasScrubbed] = useState(false);
  const geometry = createGeometry(width, columns.length, ticks);
  const tickTexts = ticks.map((tick) => formatTick(tick, decimalCount));
  return (
    <View style={[styles.frame, { paddingLeft: getTickLabelWidth(tickTexts) }]}>
      <TickLabels texts={tickTexts} positions={ticks.map(geometry.getY)} />
      <GestureDetector
        gesture={createScrubGesture(geometry, columns.length, setHasScrubbed, onSelect)}
        touchAction="pan-y"
      >
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width={width} height={PLOT_HEIGHT}>
            <Grid geometry={geometry} ticks={ticks} selectedIndex={selectedIndex} />
            {width > 0 ? children(geometry) : null}
          </Svg>
          <BucketLabels columns={columns} geometry={geometry} />
          <View style={styles.columns}>
            {columns.map(({ key, name }, index) => (
              <Pressable
                key={key}
                role="button"
                aria-label={`${name}: ${describeColumn(index)}`}
                aria-selected={index === selectedIndex}
                onPress={() => !hasScrubbed && onSelect(index === selectedIndex ? null : index)}
                style={styles.column}
              />
            ))}
          </View>
          {selectedIndex === null ? null : (
            <Tooltip
              label={columns[selectedIndex].shortName}
              value={describeColumn(selectedIndex)}
              x={geometry.getX(selectedIndex)}
              plotWidth={width}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin holds the tooltip.
  frame: { marginTop: 18 },
  columns: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: { flex: 1 },
});
