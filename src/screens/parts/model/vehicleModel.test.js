import { PerspectiveCamera, Vector3 } from './three';
import { listCatalogParts } from '../../../../domain/parts/catalog';
import { conditionColors } from '../../../constants/modelColors';
import {
  FIELD_OF_VIEW_DEGREES,
  INITIAL_ORBIT,
  positionCamera,
  rotateOrbit,
  zoomOrbit,
} from './orbit';
import { findTappedPartKey } from './picking';
import { buildVehicleModel, paintConditions } from './vehicleModel';

const MAX_TRIANGLE_COUNT = 65_000;
const SIZE = { width: 358, height: 270 };

describe.each([
  { type: 'car', fuelType: 'hybrid' },
  { type: 'car', fuelType: 'electric' },
  { type: 'commercial', fuelType: 'diesel' },
  { type: 'motorcycle', fuelType: 'petrol' },
  { type: 'motorcycle', fuelType: 'electric' },
  { type: 'motorcycle', fuelType: 'hybrid' },
])('the $fuelType $type model', (vehicle) => {
  const meshes = buildVehicleModel(vehicle).group.children;

  test('shows exactly the parts of its catalog', () => {
    const shownKeys = new Set(meshes.map(({ userData }) => userData.partKey).filter(Boolean));
    expect(shownKeys).toEqual(new Set(listCatalogParts(vehicle).map(({ key }) => key)));
  });

  test('stays within the triangle budget', () => {
    const cornerCounts = meshes.map(({ geometry }) => geometry.index.count);
    expect(cornerCounts.reduce((a, b) => a + b) / 3).toBeLessThan(MAX_TRIANGLE_COUNT);
  });
});

describe('a petrol car', () => {
  const vehicle = { type: 'car', fuelType: 'petrol' };
  const { group, framing } = buildVehicleModel(vehicle);
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES, SIZE.width / SIZE.height);
  group.updateMatrixWorld();

  function tapAt(position, orbit = INITIAL_ORBIT) {
    positionCamera(camera, framing, orbit);
    const { x, y } = new Vector3(...position).project(camera);
    const tap = { x: ((x + 1) * SIZE.width) / 2, y: ((1 - y) * SIZE.height) / 2 };
    return findTappedPartKey({ group, camera, size: SIZE }, tap);
  }

  test('a tap through the bonnet finds the part under it', () => {
    expect(tapAt([1.54, 0.76, 0.05])).toBe('engine_oil');
  });

  test('a tap just beside a tyre finds the tyre', () => {
    expect(tapAt([-1.34, -0.1, 0.9])).toBe('tyre_rear');
  });

  test('a tap on the background finds nothing', () => {
    expect(tapAt([0, 2.2, 0])).toBeNull();
  });

  test('the engine stays in view at full zoom', () => {
    positionCamera(camera, framing, zoomOrbit(INITIAL_ORBIT, { scaleChange: 10 }));
    expect(Math.abs(new Vector3(1.5, 0.7, 0).project(camera).x)).toBeLessThan(0.5);
  });

  test('the camera cannot be dragged under the ground', () => {
    positionCamera(camera, framing, rotateOrbit(INITIAL_ORBIT, { changeX: 0, changeY: -5000 }));
    expect(camera.position.y).toBeGreaterThan(0);
  });

  test("a part takes its condition's colour", () => {
    const parts = listCatalogParts(vehicle).map(({ key }) => ({
      key,
      condition: key === 'battery' ? 'red' : 'green',
    }));
    paintConditions(group, parts);
    const { material } = group.children.find(({ userData }) => userData.partKey === 'battery');
    const hexColor = `#${material.uniforms.color.value.getHexString().toUpperCase()}`;
    expect(hexColor).toBe(conditionColors.red);
  });
});
