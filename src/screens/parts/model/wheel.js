import { createPartPiece, createPiece, movePieces } from './assembly';
import { createDisc, createPlate, createRevolved, createRod } from './shapes';

/** Completes the profile of the side z > 0, listed from the axis outwards, with its mirror image. */
function mirrorProfile(profile) {
  return [...profile.map(([radius, z]) => [radius, -z]), ...[...profile].reverse()];
}

function createTyre(axle, { radius, rimRadius, width, crown }) {
  const [half, wall] = [width / 2, radius - rimRadius];
  const shoulderRadius = radius - crown;
  const bandRadii = [0.3, 0.58].map((share) => rimRadius + (shoulderRadius - rimRadius) * share);
  const casing = mirrorProfile([
    [rimRadius, half * 0.86],
    [bandRadii[0], half],
    [bandRadii[1], half],
    [shoulderRadius - wall * 0.04, half * 0.93],
    [radius - crown * 0.45, half * 0.72],
    [radius - crown * 0.12, half * 0.4],
    [radius - crown * 0.12 - 0.008, half * 0.34],
    [radius - crown * 0.06, half * 0.28],
  ]);
  // Only a sidewall band takes the condition's colour: a wholly green tyre would look like a toy's.
  const outerBand = [...bandRadii].reverse().map((bandRadius) => [bandRadius, half + 0.002]);
  const innerBand = bandRadii.map((bandRadius) => [bandRadius, -half - 0.002]);
  const partKey = `tyre_${axle}`;
  return [
    { ...createPiece('rubber', createRevolved(casing)), partKey },
    createPartPiece(partKey, createRevolved(outerBand), createRevolved(innerBand)),
  ];
}

function createRim({ rimRadius, width, spokeCount, spokeZ }) {
  const edgeZ = width * 0.44;
  const barrel = mirrorProfile([
    [rimRadius - 0.022, edgeZ * 0.7],
    [rimRadius - 0.014, edgeZ],
  ]);
  const lip = [
    [rimRadius + 0.004, edgeZ - 0.004],
    [rimRadius - 0.004, edgeZ + 0.006],
    [rimRadius - 0.016, edgeZ - 0.002],
  ];
  const spokeEnd = rimRadius - 0.014;
  const forkedSpoke = [
    [0.03, -0.018],
    [spokeEnd * 0.45, -0.016],
    [spokeEnd * 0.98, -spokeEnd * 0.235],
    [spokeEnd * 0.99, -spokeEnd * 0.18],
    [spokeEnd * 0.5, 0],
    [spokeEnd * 0.99, spokeEnd * 0.18],
    [spokeEnd * 0.98, spokeEnd * 0.235],
    [spokeEnd * 0.45, 0.016],
    [0.03, 0.018],
  ];
  const spokes = Array.from({ length: spokeCount }, (_, index) =>
    createPlate(forkedSpoke, spokeZ, 0.02).rotateZ((2 * Math.PI * index) / spokeCount + 0.3),
  );
  return [
    // The barrel is seen from the axis, so its profile runs the other way.
    createPiece('trim', createRevolved(barrel.reverse()), createDisc([0, 0, spokeZ], 0.028, 0.04)),
    createPiece(
      'alloy',
      createRevolved(lip),
      createRevolved(lip).rotateY(Math.PI),
      createDisc([0, 0, spokeZ], 0.055, 0.03),
      spokes,
    ),
  ];
}

function createBrake(axle, { rimRadius }, z) {
  const radius = rimRadius * 0.7;
  const createRing = (innerRadius, outerRadius, half) =>
    [
      [innerRadius, -half],
      [outerRadius - 0.004, -half],
      [outerRadius, 0],
      [outerRadius - 0.004, half],
      [innerRadius, half],
      [innerRadius, -half],
    ].map(([ringRadius, offset]) => [ringRadius, z + offset]);
  const calliper = createRevolved(createRing(radius * 0.62, radius * 1.18, 0.022), {
    startAngle: 2.3,
    arc: 1.1,
  });
  return [
    createPartPiece(
      `brake_${axle}`,
      createRevolved(createRing(radius * 0.68, radius, 0.006)),
      calliper,
    ),
    createPiece('casting', createRod([0, 0, z - 0.008], [0, 0, z + 0.008], radius * 0.69)),
  ];
}

/**
 * Returns the tyre, rim and brakes of a wheel on the 'front' or 'rear' `axle`, standing at `[x, z]`.
 * `size.crown` is the tread's drop towards the shoulders; `size.brakeZs` positions the discs.
 */
export function createWheel(axle, [x, z], size) {
  const brakes = size.brakeZs.flatMap((brakeZ) => createBrake(axle, size, brakeZ));
  const pieces = [...createTyre(axle, size), ...createRim(size), ...brakes];
  return movePieces(pieces, [x, size.radius, z]);
}

export function createWheelShadow(center, { radius, width }) {
  return { center, halfSize: [radius * 0.35, width * 0.3], blur: 0.2, opacity: 0.75 };
}
