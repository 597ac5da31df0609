import { expect, test } from 'vitest';
import { fromKm } from '../../../domain/units.js';
import { startServerWithVehicle } from '../support/fixtures.js';

test("a part's default life is round in the caller's units", async () => {
  const { owner, vehicle } = await startServerWithVehicle();
  await owner.patch('/me', { units: 'mi' }).expect(200);
  const { items } = (await owner.get(`/vehicles/${vehicle.id}/parts`)).body;
  const { lifeKm } = items.find(({ key }) => key === 'engine_oil');
  expect(Math.round(fromKm(lifeKm, 'mi')) % 1000).toBe(0);
});
