import { G, Path } from 'react-native-svg';

import { illustrationColors as palette } from '../../constants/theme';
import { Wheel } from './Wheel';

const TUBE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

export function MotorcycleDrawing({ paint }) {
  return (
    <G>
      <Wheel x={76} y={73} radius={25} rimRatio={0.72} />
      <Wheel x={184} y={73} radius={25} rimRatio={0.72} />
      <Path d="M76 73l40-6" stroke={palette.metalDark} strokeWidth="7" {...TUBE} />
      <Path d="M88 40l24 20 50-30" stroke={palette.glass} strokeWidth="5" {...TUBE} />
      <Path d="M113 50l36-5 6 18-7 17h-30l-8-14z" fill={palette.glass} />
      <Path
        d="M131 53l16-2M132 58l17-2M133 63l17-2"
        stroke={palette.metalDark}
        strokeWidth="2"
        {...TUBE}
      />
      <Path d="M114 69a7 7 0 1 0 14 0a7 7 0 1 0-14 0" fill={palette.metalDark} />
      <Path d="M151 55c9 10 5 28-8 28h-28" stroke={palette.metal} strokeWidth="3.5" {...TUBE} />
      <Path d="M116 82L86 73" stroke={palette.metal} strokeWidth="8" {...TUBE} />
      <Path d="M161 20l23 53" stroke={palette.metal} strokeWidth="5" {...TUBE} />
      <Path d="M164 54c9-11 27-13 39-3l-2 3c-11-7-25-6-34 3z" fill={paint} />
      <Path d="M54 26l32 5 26 8-4 10-26-7z" fill={paint} />
      <Path d="M60 23c12-1 22 3 30 6 8 2 16 3 24 1l-2 10c-16 0-32-7-48-12z" fill={palette.tyre} />
      <Path d="M108 38c6-12 18-18 32-17l20 7 2 12-14 9-34 1z" fill={paint} />
      <Path d="M118 31c8-7 22-8 36-2-13-2-25-1-36 2z" fill={palette.highlight} />
      <Path d="M112 46l38-4 11-5 1 3-14 9-34 1z" fill={palette.shade} />
      <Path d="M163 21l10-9c6 6 11 15 13 25l-13 3z" fill={paint} />
      <Path d="M177 27l6 1 3 9-7 1z" fill={palette.headlight} />
      <Path d="M162 22l-4-7-11-1M158 15l-1-8h-5" stroke={palette.tyre} strokeWidth="3" {...TUBE} />
      <Path d="M54 26l7 1 1 4z" fill={palette.tailLight} />
    </G>
  );
}
