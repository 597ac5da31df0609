import Svg, { Ellipse } from 'react-native-svg';

import { illustrationColors as palette } from '../../constants/theme';
import { CarDrawing } from './CarDrawing';
import { MotorcycleDrawing } from './MotorcycleDrawing';
import { VanDrawing } from './VanDrawing';

const VIEW_BOX = { width: 260, height: 104 };

const DRAWINGS = {
  car: { Drawing: CarDrawing, shadowRadius: 116 },
  motorcycle: { Drawing: MotorcycleDrawing, shadowRadius: 84 },
  commercial: { Drawing: VanDrawing, shadowRadius: 116 },
};

/** Draws a vehicle of `type`. `paintIndex` gives the vehicles of one garage different colours. */
export function VehicleIllustration({ type, width, paintIndex = 0 }) {
  const { Drawing, shadowRadius } = DRAWINGS[type];
  return (
    <Svg
      width={width}
      height={(width * VIEW_BOX.height) / VIEW_BOX.width}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      aria-hidden
    >
      <Ellipse cx="130" cy="97" rx={shadowRadius} ry="4.5" fill={palette.shade} />
      <Drawing paint={palette.paints[paintIndex % palette.paints.length]} />
    </Svg>
  );
}
