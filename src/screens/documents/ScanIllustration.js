import Svg, { G, Path, Rect } from 'react-native-svg';

import { colors, tones } from '../../constants/theme';

const CORNER_PATH =
  'M22 50V30a12 12 0 0 1 12-12h20M186 18h20a12 12 0 0 1 12 12v20M218 130v20a12 12 0 0 1-12 12h-20M54 162H34a12 12 0 0 1-12-12v-20';
const LINE_WIDTHS = [58, 44, 64, 38];

/** A page inside a viewfinder, with the values that a scan finds marked. */
export function ScanIllustration({ height }) {
  return (
    <Svg width={(height * 4) / 3} height={height} viewBox="0 0 240 180" aria-hidden>
      <Path
        d={CORNER_PATH}
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
        fill="none"
      />
      <G transform="rotate(-4 120 90)">
        <Rect
          x={64}
          y={28}
          width={112}
          height={124}
          rx={8}
          fill={colors.card}
          stroke={colors.borderStrong}
        />
        <Rect x={76} y={42} width={48} height={9} rx={4.5} fill={colors.dark} />
        {LINE_WIDTHS.map((width, index) => (
          <G key={width} transform={`translate(76 ${64 + index * 15})`}>
            <Rect width={width} height={6} rx={3} fill={colors.border} />
            <Rect x={70} width={18} height={6} rx={3} fill={colors.borderStrong} />
          </G>
        ))}
        <Rect x={122} y={126} width={46} height={17} rx={5} fill={tones.success.tint} />
        <Rect x={129} y={131.5} width={32} height={6} rx={3} fill={tones.success.solid} />
      </G>
      <Rect x={34} y={72} width={172} height={16} fill={colors.primary} opacity={0.1} />
      <Rect x={34} y={87} width={172} height={3} rx={1.5} fill={colors.primary} />
    </Svg>
  );
}
