import { Circle, Polygon, Polyline } from 'react-native-svg';

import { createLineAxis } from '../../../../domain/statistics/axis';
import { colors, tones } from '../../../constants/theme';
import { ChartFrame } from './ChartFrame';

const MIN_DOTTED_COLUMN_WIDTH = 16;

/** Groups `points` into runs of adjacent columns, so that an empty column stays a gap. */
function splitIntoRuns(points) {
  const runs = [];
  for (const point of points) {
    if (runs.at(-1)?.at(-1).index === point.index - 1) runs.at(-1).push(point);
    else runs.push([point]);
  }
  return runs;
}

function Run({ points, baseY, tone }) {
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  return (
    <>
      <Polygon
        points={`${points[0].x},${baseY} ${line} ${points.at(-1).x},${baseY}`}
        fill={tones[tone].solid}
        opacity={0.08}
      />
      <Polyline
        points={line}
        fill="none"
        stroke={tones[tone].solid}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}

function Marks({ values, tone, baseValue, selectedIndex, geometry: { columnWidth, getX, getY } }) {
  const points = values.flatMap((value, index) =>
    value === null ? [] : { index, x: getX(index), y: getY(value) },
  );
  const runs = splitIntoRuns(points);
  // Dots on a dense line would make it look dashed; a lone value has nothing else to show it.
  const dottedPoints = runs.flatMap((run) =>
    run.length === 1 || columnWidth >= MIN_DOTTED_COLUMN_WIDTH
      ? run
      : run.filter(({ index }) => index === selectedIndex),
  );
  return (
    <>
      {runs.map((run) => (
        <Run key={run[0].index} points={run} baseY={getY(baseValue)} tone={tone} />
      ))}
      {dottedPoints.map(({ index, x, y }) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={index === selectedIndex ? 6 : 4}
          fill={tones[tone].solid}
          stroke={colors.card}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
}

/** A line through `values`, one for each column. Null is an empty column; not all may be null. */
export function LineChart({ values, tone, ...frameProps }) {
  const axis = createLineAxis(values.filter((value) => value !== null));
  return (
    <ChartFrame {...frameProps} axis={axis}>
      {(geometry) => (
        <Marks
          values={values}
          tone={tone}
          baseValue={axis.ticks[0]}
          selectedIndex={frameProps.selectedIndex}
          geometry={geometry}
        />
      )}
    </ChartFrame>
  );
}
