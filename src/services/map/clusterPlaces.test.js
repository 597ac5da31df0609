import { createNearbyArea } from '../../../domain/map/searchArea.js';
import { createClusterIndex, listPlaceGroups } from './clusterPlaces';

const VIEW_WIDTH = 390;
const RADIUS = 50;
const CENTER = { id: 'center', lat: 45.76, lng: 4.85 };
const AREA = createNearbyArea(CENTER, 0.6);

const listGroups = (lngOffset, bounds = AREA) => {
  const index = createClusterIndex(
    [CENTER, { ...CENTER, id: 'other', lng: 4.85 + lngOffset }],
    RADIUS,
  );
  return listPlaceGroups(index, bounds, VIEW_WIDTH);
};

test('keeps distant places apart', () => {
  expect(listGroups(0.03)).toHaveLength(2);
});

test('groups places whose markers would overlap', () => {
  expect(listGroups(0.002)).toMatchObject([{ places: [{}, {}] }]);
});

test('the expansion bounds split the group', () => {
  const [{ expansionBounds }] = listGroups(0.002);
  expect(listGroups(0.002, expansionBounds)).toHaveLength(2);
});

test('places at one position have no expansion bounds', () => {
  expect(listGroups(0)).toMatchObject([{ expansionBounds: null }]);
});

test('an empty index has no group', () => {
  expect(listPlaceGroups(createClusterIndex([], RADIUS), AREA, VIEW_WIDTH)).toEqual([]);
});
