import { G, Path } from 'react-native-svg';

import { illustrationColors as palette } from '../../constants/theme';
import { Wheel } from './Wheel';

export function CarDrawing({ paint }) {
  return (
    <G>
      <Path
        d="M21 80c-3-7-3-19 1-27l3-5c4-8 10-17 17-22l-5-2c14-5 40-7 66-6 22 1 33 4 44 10l32 18c22 2 44 6 56 12 6 3 8 9 8 15 0 5-1 9-4 12H27z"
        fill={paint}
      />
      <Path d="M20 74h223c0 5-1 8-4 11H27l-6-5z" fill={palette.shade} />
      <Path d="M25 52c50 1 110 0 154-3 16 1 30 4 41 7-60-2-130 2-196-1z" fill={palette.highlight} />
      <Path
        d="M52 44c4-8 11-16 20-18 10-2 22-3 33-2 17 0 27 3 37 9l24 14c-36 1-80 0-114-3z"
        fill={palette.glass}
      />
      <Path d="M118 25l-14 22h12l13-20z" fill={palette.highlight} opacity="0.5" />
      <Path d="M104 23l2 25M70 26l-3 21" stroke={paint} strokeWidth="3.5" />
      <Path d="M42 27c-6 5-11 13-14 19l9-1c3-7 7-13 11-18z" fill={palette.glass} />
      <Path
        d="M106 48v32M166 48c4 9 4 20 1 32M67 47c1 8 12 12 16 24"
        stroke={palette.shade}
        fill="none"
      />
      <Path
        d="M112 56h10M76 55h10"
        stroke={palette.shade}
        strokeWidth="2.4"
        strokeLinecap="round"
      />
      <Path d="M152 43c3-3 9-3 11 0l-1 6h-8z" fill={palette.tyre} />
      <Path d="M212 56c9 1 19 4 25 9-8 1-19-1-25-5z" fill={palette.headlight} />
      <Path d="M22 53l16 1-3 6-15 1z" fill={palette.tailLight} />
      <Path d="M228 73h15l-1 6h-11z" fill={palette.glass} />
      <Path d="M39 85a22 22 0 1 1 42 0zM175 85a22 22 0 1 1 42 0z" fill={palette.glass} />
      <Wheel x={60} y={80} radius={18} />
      <Wheel x={196} y={80} radius={18} />
    </G>
  );
}
