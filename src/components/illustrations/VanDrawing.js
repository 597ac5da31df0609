import { G, Path } from 'react-native-svg';

import { illustrationColors as palette } from '../../constants/theme';
import { Wheel } from './Wheel';

export function VanDrawing({ paint }) {
  return (
    <G>
      <Path
        d="M20 84V15c0-6 4-9 10-9h130c12 0 19 3 26 10l26 28c12 3 21 7 26 13 3 4 4 12 4 19l-3 10H24z"
        fill={paint}
      />
      <Path d="M20 73h222v3l-3 10H24l-4-2z" fill={palette.shade} />
      <Path d="M20 49h190l14 4H20z" fill={palette.highlight} />
      <Path d="M150 15h14c7 0 12 2 17 7l22 24h-53z" fill={palette.glass} />
      <Path d="M170 16l-14 30h10l12-26z" fill={palette.highlight} opacity="0.5" />
      <Path d="M32 16h50v27H32zM92 16h46v27H92z" fill={palette.shade} opacity="0.45" />
      <Path d="M144 10v72M87 10v72M40 57h47" stroke={palette.shade} fill="none" />
      <Path
        d="M150 57h10M128 57h10"
        stroke={palette.tyre}
        strokeWidth="2.4"
        strokeLinecap="round"
      />
      <Path d="M189 35h6c2 0 3 2 3 4v10h-9z" fill={palette.tyre} />
      <Path d="M216 49c9 2 17 6 21 12-9 0-16-3-21-8z" fill={palette.headlight} />
      <Path d="M20 44h5v22h-5z" fill={palette.tailLight} />
      <Path d="M229 67h13v7h-11z" fill={palette.glass} />
      <Path d="M41 86a21 21 0 1 1 40 0zM177 86a21 21 0 1 1 40 0z" fill={palette.glass} />
      <Wheel x={61} y={81} radius={17} />
      <Wheel x={197} y={81} radius={17} />
    </G>
  );
}
