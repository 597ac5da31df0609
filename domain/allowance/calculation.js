import { toMinorUnits } from '../money.js';

export const SCALE_CURRENCY = 'EUR';

/**
 * Applies `scale` to a vehicle's business distance of one year. One band covers the whole distance,
 * and the electric bonus also raises its fixed part. `bonusMinor` is `totalMinor - baseMinor`.
 */
export function calculateAllowance(scale, { distanceKm, isElectric }) {
  const band = scale.bands.find(({ maxKm }) => maxKm === null || distanceKm <= maxKm);
  const bonusPercent = isElectric ? scale.electricBonusPercent : 0;
  const baseAmount = distanceKm * band.rate + band.fixed;
  const baseMinor = toMinorUnits(baseAmount, SCALE_CURRENCY);
  const totalMinor = toMinorUnits((baseAmount * (100 + bonusPercent)) / 100, SCALE_CURRENCY);
  return { band, baseMinor, bonusPercent, bonusMinor: totalMinor - baseMinor, totalMinor };
}
