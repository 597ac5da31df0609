import { canMergeTrips, mergeTrips } from './trips.js';

const MORNING_TRIP = {
  id: 'morning',
  status: 'confirmed',
  vehicleId: 'clio',
  date: '2027-01-11',
  startAt: '2027-01-11T08:00:00.000Z',
  endAt: '2027-01-11T08:20:00.000Z',
  distanceKm: 10.1,
  category: 'business',
  purpose: 'Site visit',
  destination: 'Filling station',
  route: [[45, 5]],
};
const NEXT_TRIP = {
  ...MORNING_TRIP,
  id: 'next',
  startAt: '2027-01-11T08:30:00.000Z',
  endAt: '2027-01-11T09:00:00.000Z',
  distanceKm: 20.2,
  destination: 'Vienne',
  route: [[46, 5]],
};
const PENDING = { status: 'pending', vehicleId: null, category: 'personal', purpose: '' };

test.each([
  ['a trip after a short stop', {}, true],
  ['a pending trip', PENDING, true],
  ['a trip in another vehicle', { vehicleId: 'van' }, false],
  ['a trip of the other category', { category: 'personal' }, false],
  ['a trip 7 hours later', { startAt: '2027-01-11T15:20:00.000Z' }, false],
  ['an overlapping trip', { startAt: '2027-01-11T08:10:00.000Z' }, false],
])('canMergeTrips with %s', (_, changes, expected) => {
  expect(canMergeTrips(MORNING_TRIP, { ...NEXT_TRIP, ...changes })).toBe(expected);
});

test('mergeTrips spans both trips and adds their distances', () => {
  expect(mergeTrips(MORNING_TRIP, NEXT_TRIP)).toEqual({
    ...MORNING_TRIP,
    endAt: NEXT_TRIP.endAt,
    distanceKm: 30.3,
    destination: 'Vienne',
    route: [...MORNING_TRIP.route, ...NEXT_TRIP.route],
  });
});

test('mergeTrips takes the vehicle and category of the confirmed trip', () => {
  expect(mergeTrips({ ...MORNING_TRIP, ...PENDING }, NEXT_TRIP)).toMatchObject({
    status: 'confirmed',
    vehicleId: 'clio',
    category: 'business',
  });
});

test('mergeTrips keeps two different purposes', () => {
  const { purpose } = mergeTrips(MORNING_TRIP, { ...NEXT_TRIP, purpose: 'Delivery' });
  expect(purpose).toBe('Site visit; Delivery');
});
