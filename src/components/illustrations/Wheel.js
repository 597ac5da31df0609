import { Circle, G, Line } from 'react-native-svg';

import { illustrationColors as palette } from '../../constants/theme';

const SPOKE_ANGLES = [0, 72, 144, 216, 288].map((degrees) => ((degrees - 90) * Math.PI) / 180);

/** A five-spoke wheel. `rimRatio` is the rim's share of `radius`. */
export function Wheel({ x, y, radius, rimRatio = 0.64 }) {
  const rimRadius = radius * rimRatio;
  return (
    <G>
      <Circle cx={x} cy={y} r={radius} fill={palette.tyre} />
      <Circle
        cx={x}
        cy={y}
        r={rimRadius}
        fill={palette.glass}
        stroke={palette.metal}
        strokeWidth="1.6"
      />
      {SPOKE_ANGLES.map((angle) => (
        <Line
          key={angle}
          x1={x}
          y1={y}
          x2={x + rimRadius * Math.cos(angle)}
          y2={y + rimRadius * Math.sin(angle)}
          stroke={palette.metal}
          strokeWidth="3"
        />
      ))}
      <Circle cx={x} cy={y} r="3.4" fill={palette.metal} />
      <Circle cx={x} cy={y} r="1.4" fill={palette.metalDark} />
    </G>
  );
}
