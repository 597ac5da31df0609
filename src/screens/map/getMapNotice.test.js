import { createNearbyArea } from '../../../domain/map/searchArea';
import { getMapNotice } from './getMapNotice';

const searchedArea = createNearbyArea({ lat: 45.76, lng: 4.85 }, 0.6);
const createResult = (values) => ({ data: { status: 'ready', items: [], ...values } });

function createState({ query = createResult({ items: [{}] }), ...overrides }) {
  return {
    isOnline: true,
    hasMap: true,
    area: { searchedArea },
    location: {},
    filters: { segment: 'stations', fuel: 'e10' },
    search: { query },
    ...overrides,
  };
}

const area = { isTooLarge: true };

test.each([
  [{}, undefined],
  [{ isOnline: false }, 'You’re offline'],
  [{ query: { isError: true, error: { code: 'unreachable', message: '' } } }, 'You’re offline'],
  [
    { query: { isError: true, error: { code: 'internal', message: '' } } },
    'The search didn’t work',
  ],
  [{ area }, 'Zoom in to search'],
  [{ area, location: { isLocating: true } }, undefined],
  [{ area, hasMap: false }, 'Your location is needed'],
  [{ query: createResult({ status: 'notConfigured' }) }, 'No fuel prices yet'],
  [{ query: createResult({ status: 'loading' }) }, 'Almost ready'],
  [{ query: createResult({ status: 'unavailable' }) }, 'No fuel prices right now'],
  [{ query: createResult({ isOutsideCoverage: true }) }, 'Price not available'],
  [{ query: createResult() }, 'No stations here'],
])('the state %j has the notice %j', (overrides, expectedTitle) => {
  expect(getMapNotice(createState(overrides))?.title).toBe(expectedTitle);
});

test('a denied permission offers the Settings instead of the prompt', () => {
  const notice = getMapNotice(createState({ area, location: { isDenied: true } }));
  expect(notice.action.label).toBe('Open Settings');
});

test('Clear filters resets the filters of the segment', () => {
  const changeFilters = jest.fn();
  getMapNotice(createState({ query: createResult(), changeFilters })).secondaryAction.onPress();
  expect(changeFilters).toHaveBeenCalledWith({ fuel: null });
});
