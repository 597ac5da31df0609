import { offsetPosition } from '../../dev/trips/syntheticDrive.js';
import { findNamedLocation } from './locations.js';
import {
  findRepeatedJourney,
  getShortVehicleName,
  listQuickVehicles,
  rankVehicles,
} from './suggestions.js';

const HOME = { lat: 45.76, lng: 4.83 };
const OFFICE = { lat: 45.8, lng: 4.9 };
const VEHICLES = ['a', 'b', 'c'].map((id) => ({ id }));
const getIds = (vehicles) => vehicles.map(({ id }) => id);

describe('findNamedLocation', () => {
  const namedLocations = [
    { name: 'Home', ...HOME },
    { name: 'School', ...offsetPosition(HOME, 0.3, 0) },
  ];

  test('returns the nearer of two locations in range', () => {
    expect(findNamedLocation(namedLocations, offsetPosition(HOME, 0.2, 0)).name).toBe('School');
  });

  test('returns null 300 m away', () => {
    expect(findNamedLocation(namedLocations, offsetPosition(HOME, 0.3, 180))).toBeNull();
  });
});

describe('findRepeatedJourney', () => {
  const outward = { start: HOME, end: OFFICE, purpose: 'Meeting', destination: 'Office' };
  const homeward = { start: OFFICE, end: HOME, purpose: 'Return', destination: 'Home' };

  test('prefers the same direction to a more recent way back', () => {
    const journey = { start: offsetPosition(HOME, 0.1, 90), end: OFFICE };
    expect(findRepeatedJourney(journey, [homeward, outward])).toBe(outward);
  });

  test('suggests the purpose of the way there for the way back, but not its destination', () => {
    expect(findRepeatedJourney(homeward, [outward])).toMatchObject({
      purpose: 'Meeting',
      destination: '',
    });
  });

  test('returns null when only the start is shared', () => {
    const journey = { start: HOME, end: offsetPosition(OFFICE, 2, 0) };
    expect(findRepeatedJourney(journey, [outward])).toBeNull();
  });
});

test('rankVehicles orders by use', () => {
  expect(getIds(rankVehicles(VEHICLES, ['b', 'c', 'c']))).toEqual(['c', 'b', 'a']);
});

test('rankVehicles breaks a tie by the last use', () => {
  expect(getIds(rankVehicles(VEHICLES, ['b', 'a']))).toEqual(['b', 'a', 'c']);
});

test('listQuickVehicles puts the suggested vehicle first', () => {
  expect(getIds(listQuickVehicles(VEHICLES, 'c'))).toEqual(['c', 'a']);
});

test('getShortVehicleName uses the plate when two vehicles are the same model', () => {
  const vans = ['AA-1', 'BB-2'].map((plate) => ({ id: plate, model: 'Trafic', plate }));
  expect(getShortVehicleName(vans[1], vans)).toBe('BB-2');
});
