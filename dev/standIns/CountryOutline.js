import { Fragment } from 'react';
import Svg, { Circle, Polygon, Rect, Text } from 'react-native-svg';

import { DEMO_CITIES } from '../mapData/syntheticValues.mjs';
import { projectPosition } from './mapCamera';

// A rough outline of mainland France and of Corsica, as "lat,lng" vertices.
const OUTLINES = [
  `51.05,2.5 50.78,3.2 50.3,4.15 50,4.2 50.1,4.85 49.55,5.5 49.45,6.4 49.15,7 48.97,8.2 48.1,7.58
   47.55,7.55 47.45,7 46.6,6.1 46.15,6 46.4,6.8 45.9,7.05 45.4,7.15 45.1,6.65 44.2,7 44.15,7.7
   43.75,7.45 43.1,6.5 43.05,5.9 43.3,5.2 43.55,4 43.1,3.05 42.43,3.15 42.4,2 42.85,0.7 42.7,0
   43.35,-1.78 43.55,-1.5 44.6,-1.25 45.6,-1.1 46.25,-1.15 46.55,-1.85 47.25,-2.3 47.8,-4 48.05,-4.7
   48.55,-4.75 48.85,-3.1 48.55,-2.7 48.65,-1.55 49.7,-1.9 49.68,-1.27 49.38,-1.1 49.3,-0.2
   49.7,0.2 50.1,1.5 50.87,1.6`,
  '43,9.4 42.1,9.55 41.38,9.2 41.7,8.7 42.35,8.55 42.7,9.2',
];

/** The map stand-in's background when zoomed out. It marks the cities that have demo data. */
export function CountryOutline({ camera, size }) {
  function projectVertex(vertex) {
    const [lat, lng] = vertex.split(',').map(Number);
    const { left, top } = projectPosition({ lat, lng }, camera, size);
    return `${left},${top}`;
  }

  return (
    <Svg width={size.width} height={size.height}>
      <Rect width={size.width} height={size.height} fill="#DCE9F3" />
      {OUTLINES.map((outline) => (
        <Polygon
          key={outline}
          points={outline.split(/\s+/).map(projectVertex).join(' ')}
          fill="#F1F4EA"
          stroke="#B6C6D3"
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      ))}
      {DEMO_CITIES.map((city) => {
        const { left, top } = projectPosition(city, camera, size);
        return (
          <Fragment key={city.name}>
            <Circle cx={left} cy={top} r={4} fill="#FFFFFF" stroke="#4B5563" strokeWidth={2} />
            <Text x={left + 8} y={top + 4} fill="#374151" fontFamily="sans-serif" fontSize={12}>
              {city.name}
            </Text>
          </Fragment>
        );
      })}
    </Svg>
  );
}
