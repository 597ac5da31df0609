import { Rect } from 'react-native-svg';

import { createBarAxis, stackValues } from '../../../../domain/statistics/axis';
import { ChartFrame } from './ChartFrame';

const MAX_BAR_WIDTH = 36;
const BAR_WIDTH_RATIO = 0.62;
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 1;
const UNSELECTED_OPACITY = 0.35;

function Bar({ segments, segmentColors, x, geometry: { columnWidth, getY }, opacity }) {
  const width = Math.min(MAX_BAR_WIDTH, BAR_WIDTH_RATIO * columnWidth);
  return segments.map(({ from, to }, index) => {
    if (from === to) return null;
    const gap = from === 0 ? 0 : SEGMENT_GAP;
    const height = Math.max(MIN_SEGMENT_HEIGHT, Math.abs(getY(to) - getY(from)) - gap);
    return (
      <Rect
        key={segmentColors[index]}
        x={x - width / 2}
        y={to > 0 ? getY(from) - gap - height : getY(from) + gap}
        width={width}
        height={height}
        rx={Math.min(3, width / 4)}
        fill={segmentColors[index]}
        opacity={opacity}
      />
    );
  });
}

/** Stacked bars: `stacks` has, for each column, one value for each of `segmentColors`. */
export function BarChart({ stacks, segmentColors, ...frameProps }) {
  const { columns, selectedIndex } = frameProps;
  const bars = stacks.map(stackValues);
  return (
    <ChartFrame {...frameProps} axis={createBarAxis(bars.flat().map(({ to }) => to))}>
      {(geometry) =>
        bars.map((segments, index) => (
          <Bar
            key={columns[index].key}
            segments={segments}
            segmentColors={segmentColors}
            x={geometry.getX(index)}
            geometry={geometry}
            opacity={selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_OPACITY}
          />
        ))
      }
    </ChartFrame>
  );
}
