import { createFormatter } from '../../domain/formatting/createFormatter';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { createResolver } from './inputs';
import {
  createTripCopyFormValues,
  createTripFormValues,
  parseTripFields,
  toTripChanges,
} from './tripForm';

const toMs = (localTime) => new Date(localTime).getTime();
const toInstant = (localTime) => new Date(localTime).toISOString();
const TRIP = {
  status: 'confirmed',
  vehicleId: 'clio',
  date: '2027-01-11',
  startAt: toInstant('2027-01-11T08:12:34'),
  endAt: toInstant('2027-01-11T08:34:56'),
  distanceKm: 12.345,
  category: 'personal',
  purpose: '',
  destination: '',
};

function submitForm(edits, units = 'km') {
  const formatter = createFormatter('en-GB', { ...DEFAULT_PREFERENCES, units });
  const context = { formatter, nowMs: toMs('2027-01-11T12:00') };
  const storedValues = createTripFormValues(TRIP, context);
  const resolveForm = createResolver((values) => parseTripFields(values, storedValues, context));
  const { values, errors } = resolveForm({ ...storedValues, ...edits });
  const errorNames = Object.keys(errors);
  return errorNames.length > 0 ? { errorNames } : toTripChanges(values, storedValues);
}

test('an edit of the purpose keeps the metres and seconds that the form does not show', () => {
  expect(submitForm({ purpose: ' Delivery ' })).toEqual({ purpose: 'Delivery' });
});

test('a distance in miles is stored in km', () => {
  expect(submitForm({ distanceKm: '10,0' }, 'mi')).toEqual({ distanceKm: 16.093 });
});

test.each(['', '0', '-3', 'far', '5001'])('the distance "%s" is refused', (distanceKm) => {
  expect(submitForm({ distanceKm })).toEqual({ errorNames: ['distanceKm'] });
});

test('an arrival before the departure is on the next day', () => {
  const times = { startTime: toMs('2027-01-11T23:30'), endTime: toMs('2027-01-11T00:15') };
  expect(submitForm({ date: '2027-01-09', ...times })).toEqual({
    date: '2027-01-09',
    startAt: toInstant('2027-01-09T23:30'),
    endAt: toInstant('2027-01-10T00:15'),
  });
});

test.each([
  ['in the future', '2027-01-11T12:05'],
  ['at the departure time', '2027-01-11T08:12'],
])('an arrival %s is refused', (_, localTime) => {
  expect(submitForm({ endTime: toMs(localTime) })).toEqual({ errorNames: ['endTime'] });
});

test('a copy keeps the trip’s details and duration, and ends now', () => {
  const formatter = createFormatter('en-GB', DEFAULT_PREFERENCES);
  const nowMs = toMs('2027-02-01T12:00');
  const trip = { ...TRIP, category: 'business', endLocation: { name: 'Office' } };
  expect(
    createTripCopyFormValues(trip, { defaultVehicleId: 'van', formatter, nowMs }),
  ).toMatchObject({
    vehicleId: 'van',
    category: 'business',
    distanceKm: '12.3',
    destination: 'Office',
    date: '2027-02-01',
    startTime: toMs('2027-02-01T11:37:38'),
    endTime: nowMs,
  });
});
