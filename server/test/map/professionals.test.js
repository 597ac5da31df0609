import { dirname } from 'node:path';
import { describe, expect, test } from 'vitest';
import { MAX_MAP_RESULT_COUNT } from '../../../domain/map/bounds.js';
import { mapCommands } from '../../src/commands/map.js';
import { importProfessionals } from '../../src/services/map/importProfessionals.js';
import { startTestServer } from '../support/testServer.js';
import { LYON_BOUNDS, toCsv, writeTemporaryFile } from './feedFixtures.js';

const OSM_EXTRACT = JSON.stringify({
  elements: [{ type: 'node', id: 7, lat: 45.76, lon: 4.85, tags: { shop: 'tyres', name: 'OSM' } }],
});

function createCsv(...overridesList) {
  const row = { id: '', name: 'A', professions: 'repair', specialties: '', lat: 45.76, lng: 4.85 };
  return toCsv(overridesList.map((overrides) => ({ ...row, ...overrides })));
}

async function importAndSearch(texts, query) {
  const server = await startTestServer();
  for (const text of texts) importProfessionals(server.context, Buffer.from(text));
  const request = server.signIn().get('/professionals');
  const { body } = await request.query({ ...LYON_BOUNDS, ...query });
  return { ...body, names: body.items.map(({ name }) => name).sort() };
}

describe('import', () => {
  test.each([
    ['a repeated import adds nothing', [createCsv({}), createCsv({})], ['A']],
    ['an import replaces its source', [createCsv({}), createCsv({ name: 'B' })], ['B']],
    ['an import keeps the other source', [OSM_EXTRACT, createCsv({})], ['A', 'OSM']],
    ['a file without a valid row changes nothing', [createCsv({}), createCsv({ lat: '' })], ['A']],
    ['an operator row hides its OSM row', [createCsv({ id: 'node/7' }), OSM_EXTRACT], ['A']],
  ])('%s', async (_, texts, expectedNames) => {
    expect((await importAndSearch(texts)).names).toEqual(expectedNames);
  });
});

describe('GET /professionals', () => {
  const DIRECTORY = createCsv(
    { specialties: 'brakes' },
    { name: 'B', professions: 'tyres|repair' },
    { name: 'C', professions: 'tyres', specialties: 'brakes' },
    { name: 'Outside', lng: 5.5 },
  );

  test.each([
    [{}, ['A', 'B', 'C']],
    [{ profession: 'repair' }, ['A', 'B']],
    [{ specialty: 'brakes' }, ['A', 'C']],
    [{ profession: 'tyres', specialty: 'brakes' }, ['C']],
  ])('applies the filters %j', async (query, expectedNames) => {
    expect((await importAndSearch([DIRECTORY], query)).names).toEqual(expectedNames);
  });

  test('a truncated result omits the professional furthest from the centre', async () => {
    const nearRows = Array.from({ length: MAX_MAP_RESULT_COUNT }, (_, id) => ({ id }));
    const result = await importAndSearch([createCsv({ name: 'Far', lat: 45.7 }, ...nearRows)]);
    expect(result.isTruncated).toBe(true);
    expect(result.names).not.toContain('Far');
  });

  test('credits OpenStreetMap once its extract is imported', async () => {
    expect((await importAndSearch([OSM_EXTRACT])).credits).toMatchObject([{ licence: 'ODbL' }]);
  });
});

describe('import-professionals command', () => {
  function runCommand(text) {
    const path = writeTemporaryFile('professionals.csv', text);
    const options = { dataDirectory: dirname(path), clock: { now: () => 0 } };
    return mapCommands['import-professionals'].run(options, path);
  }

  test('reports each rejected row and the totals', async () => {
    expect((await runCommand(createCsv({}, { name: '' }))).split('\n')).toEqual([
      'line 3: missingName: name is empty',
      'Rejected rows: 1 (missingName: 1)',
      'Imported professionals: 1 (source: operator)',
    ]);
  });

  test('fails when no row is valid', async () => {
    await expect(runCommand(createCsv({ name: '' }))).rejects.toThrow('nothing was changed');
  });
});
