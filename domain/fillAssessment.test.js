import { parseFills } from '../dev/testing/fillFixtures.js';
import { assessFill } from './fillAssessment.js';

const USUAL_FILLS = '1000 40 F; 1500 30 F; 2000 31 F; 2500 29 F';

function assessLastFill(text) {
  const fills = parseFills(text);
  return assessFill({ ...fills.at(-1), id: undefined }, fills.slice(0, -1));
}

test('a usual fill has its distance and economy, and no anomaly', () => {
  expect(assessLastFill(`${USUAL_FILLS}; 3000 32 F`)).toMatchObject({
    distanceKm: 500,
    interval: { economy: 6.4 },
    anomaly: null,
  });
});

test.each([
  ['twice the usual distance', '3500 30 F', 'probableMissedFill'],
  ['twice the usual distance, marked as missed', '3500 30 F M', null],
  ['ten times the usual quantity', '3000 300 F', 'probableTypo'],
  ['a tenth of the usual quantity', '3000 3 F', 'probableTypo'],
])('%s has the anomaly %s', (title, fill, expected) => {
  expect(assessLastFill(`${USUAL_FILLS}; ${fill}`).anomaly).toBe(expected);
});

test('nothing is unusual before three intervals exist', () => {
  expect(assessLastFill('1000 40 F; 1500 30 F; 2000 300 F').anomaly).toBeNull();
});

test('one earlier typo does not change what is usual', () => {
  expect(assessLastFill(`${USUAL_FILLS}; 3000 300 F; 3500 30 F`).anomaly).toBeNull();
});

test('an edited fill is not compared with its stored self', () => {
  const fills = parseFills(USUAL_FILLS);
  expect(assessFill({ ...fills.at(-1), odometer: 2600 }, fills).distanceKm).toBe(600);
});
