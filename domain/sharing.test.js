import { getTransferRestriction } from './sharing.js';

test.each([
  [{ isPremium: true, ownedVehicleCount: 3, recordCount: 500 }, null],
  [{ isPremium: false, ownedVehicleCount: 0, recordCount: 20 }, null],
  [{ isPremium: false, ownedVehicleCount: 0, recordCount: 21 }, 'records'],
  [{ isPremium: false, ownedVehicleCount: 1, recordCount: 0 }, 'vehicle'],
])('the restriction of %j is %s', (recipient, expected) => {
  expect(getTransferRestriction(recipient)).toBe(expected);
});
