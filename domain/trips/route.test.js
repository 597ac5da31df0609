import fc from 'fast-check';

import { fitRoute, simplifyRoute } from './route.js';

const BOX = { width: 300, height: 100, padding: 10 };

const createLine = (getPair) => Array.from({ length: 101 }, (_, index) => getPair(index / 10_000));

test('simplifyRoute keeps the ends and the corner of two straight streets', () => {
  const northwards = createLine((offset) => [45 + offset, 5]);
  const eastwards = createLine((offset) => [45.01, 5 + offset]);
  expect(simplifyRoute([...northwards, ...eastwards]).flat()).toEqual([
    45, 5, 45.01, 5, 45.01, 5.01,
  ]);
});

test('simplifyRoute keeps the far end of a return journey', () => {
  const outwards = createLine((offset) => [45 + offset, 5]);
  const route = [...outwards, ...[...outwards].reverse()];
  expect(simplifyRoute(route).map(([lat]) => lat)).toEqual([45, 45.01, 45]);
});

test('fitRoute draws north upwards', () => {
  const [start, end] = fitRoute(createLine((offset) => [45 + offset, 5]).slice(0, 2), BOX);
  expect([start.y, end.y]).toEqual([expect.closeTo(90), expect.closeTo(10)]);
});

test('fitRoute draws an eastward crossing of the antimeridian from left to right', () => {
  const points = fitRoute(
    [179.99, -179.99].map((lng) => [-16.8, lng]),
    BOX,
  );
  expect(points.map(({ x }) => x)).toEqual([expect.closeTo(10), expect.closeTo(290)]);
});

test('fitRoute keeps every point of any route inside the padding', () => {
  const degrees = (limit) => fc.integer({ min: -limit, max: limit }).map((value) => value / 1e5);
  const routeArbitrary = fc.array(fc.tuple(degrees(85e5), degrees(180e5)), { minLength: 1 });
  fc.assert(
    fc.property(routeArbitrary, (route) => {
      for (const { x, y } of fitRoute(route, BOX)) {
        expect(Math.abs(x - 150)).toBeLessThan(140.001);
        expect(Math.abs(y - 50)).toBeLessThan(40.001);
      }
    }),
  );
});
