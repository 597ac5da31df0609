import { listCatalogParts } from '../../../../domain/parts/catalog';
import { conditionColors, modelColors } from '../../../constants/modelColors';
import { assembleModel } from './assembly';
import { describeCar } from './car';
import { describeMotorcycle } from './motorcycle';
import { describeVan } from './van';

const DESCRIBERS = { car: describeCar, motorcycle: describeMotorcycle, commercial: describeVan };

/** Returns `{ group, framing }`: the meshes of a vehicle, with only the parts that it is fitted with. */
export function buildVehicleModel({ type, fuelType }) {
  const { pieces, framing, ...description } = DESCRIBERS[type](fuelType);
  const partKeys = listCatalogParts({ type, fuelType }).map(({ key }) => key);
  const fittedPieces = pieces.filter(({ partKey }) => !partKey || partKeys.includes(partKey));
  return { group: assembleModel({ ...description, pieces: fittedPieces }), framing };
}

/** Colours the meshes of `group` by the condition of `parts`; `selectedKey` dims the other parts. */
export function paintConditions(group, parts, selectedKey = null) {
  for (const { userData, material } of group.children) {
    if (userData.finish !== 'condition') continue;
    // After a change of fuel type, `parts` can be the previous list for one render.
    const condition = parts.find(({ key }) => key === userData.partKey)?.condition ?? 'grey';
    const isDimmed = selectedKey !== null && userData.partKey !== selectedKey;
    material.uniforms.color.value.set(isDimmed ? modelColors.casting : conditionColors[condition]);
  }
}

export function disposeModel(group) {
  for (const { geometry, material } of group.children) {
    geometry.dispose();
    material.dispose();
  }
}
