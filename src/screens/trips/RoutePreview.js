import RouteOff from 'lucide-react-native/icons/route-off';
import { useId, useState } from 'react';
import Svg, { Circle, Defs, Pattern, Polyline, Rect } from 'react-native-svg';

import { fitRoute } from '../../../domain/trips/route';
import { PreviewFrame } from '../../components/PreviewFrame';
import { colors, radii } from '../../constants/theme';

const THUMBNAIL_SIZE = 52;
const THUMBNAIL = { padding: 10, gridSize: 13, strokeWidth: 2.5, markerRadius: 3.5 };
const PANEL = { padding: 16, gridSize: 14, strokeWidth: 3.5, markerRadius: 5.5 };

/** Draws the route itself: map tiles would tell their server where the user has been. */
function RouteDrawing({ route, width, height, metrics }) {
  const gridId = useId();
  const { padding, gridSize, strokeWidth, markerRadius } = metrics;
  const points = fitRoute(route, { width, height, padding });
  const marker = { r: markerRadius, stroke: colors.text, strokeWidth: 2 };
  return (
    <Svg width={width} height={height}>
      <Defs>
        <Pattern id={gridId} width={gridSize} height={gridSize} patternUnits="userSpaceOnUse">
          <Circle cx={gridSize / 2} cy={gridSize / 2} r={1} fill={colors.borderStrong} />
        </Pattern>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gridId})`} />
      <Polyline
        points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...marker} cx={points[0].x} cy={points[0].y} fill={colors.card} />
      <Circle {...marker} cx={points.at(-1).x} cy={points.at(-1).y} fill={colors.text} />
    </Svg>
  );
}

/** `route` is null for a trip that was added by hand or recorded on another phone. */
export function RouteThumbnail({ route }) {
  return (
    <PreviewFrame aria-hidden size={THUMBNAIL_SIZE}>
      {route ? (
        <RouteDrawing
          route={route}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          metrics={THUMBNAIL}
        />
      ) : (
        <RouteOff color={colors.textDisabled} size={20} />
      )}
    </PreviewFrame>
  );
}

/** Fills the width of its parent. */
export function RoutePreview({ route, height }) {
  const [width, setWidth] = useState(0);
  return (
    <PreviewFrame
      accessible
      role="img"
      aria-label="Route"
      style={{ height, borderRadius: radii.control }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 ? (
        <RouteDrawing route={route} width={width} height={height} metrics={PANEL} />
      ) : null}
    </PreviewFrame>
  );
}
