import { describe, expect, test } from 'vitest';
import { readProfessionals } from '../../src/map/professionals/readProfessionals.js';
import { toCsv } from './feedFixtures.js';

const readText = (text) => readProfessionals(Buffer.from(text));

describe('Overpass extract', () => {
  const NODE = { type: 'node', id: 1, lat: 45.76, lon: 4.85, tags: { shop: 'car_repair' } };
  const readElements = (...elements) => readText(JSON.stringify({ elements }));
  const readTags = (tags) =>
    readElements({ ...NODE, tags: { ...NODE.tags, ...tags } }).professionals[0];

  test('keys a node and a way with the same id separately', () => {
    const way = { type: 'way', id: 1, center: { lat: 45.7, lon: 4.8 }, tags: NODE.tags };
    expect(readElements(NODE, way).professionals).toMatchObject([
      { id: 'node/1', lat: 45.76 },
      { id: 'way/1', lat: 45.7 },
    ]);
  });

  test('counts only "yes" as a specialty', () => {
    const tags = { 'service:vehicle:brakes': 'yes', 'service:vehicle:glass': 'no' };
    expect(readTags(tags).specialties).toEqual(['brakes']);
  });

  test('reads the first value of a contact: tag', () => {
    expect(readTags({ 'contact:phone': '04 65 71 00 01; 04 65 71 00 02' }).phone).toBe(
      '04 65 71 00 01',
    );
  });

  test.each([
    ['www.example.com', 'https://www.example.com/'],
    ['http://example.com/garage', 'http://example.com/garage'],
    ['javascript:alert(1)', null],
    ['see the door', null],
  ])('reads the website %j as %j', (website, expected) => {
    expect(readTags({ website }).website).toBe(expected);
  });

  test('leaves untagged values null', () => {
    expect(readTags({})).toMatchObject({ name: null, address: null, mobileService: null });
  });

  test('reports each rejected element', () => {
    const elements = [{ ...NODE, lat: undefined }, { ...NODE, tags: { shop: 'bakery' } }, null];
    expect(readElements(...elements).rejectedRows).toMatchObject([
      { location: 'element 1', cause: 'invalidPosition' },
      { location: 'element 2', cause: 'missingProfession' },
      { location: 'element 3', cause: 'invalidId' },
    ]);
  });

  test('refuses the partial result of a timeout', () => {
    const text = JSON.stringify({ elements: [NODE], remark: 'runtime error: Query timed out' });
    expect(() => readText(text)).toThrow('incomplete');
  });
});

describe('operator CSV', () => {
  const ROW = {
    id: 'g1',
    name: 'Garage des Célestins',
    professions: 'repair|Tyre shop',
    specialties: 'brakes, Oil change',
    services: 'Courtesy car|Pick-up, then delivery',
    mobile_service: 'yes',
    email: 'garage@example.com',
    lat: '45.76',
    lng: '-1.68',
  };

  test('reads lists by key or label', () => {
    expect(readText(toCsv([ROW])).professionals).toMatchObject([
      {
        professions: ['repair', 'tyres'],
        specialties: ['brakes', 'oil_change'],
        services: ['Courtesy car', 'Pick-up, then delivery'],
        mobileService: true,
      },
    ]);
  });

  test.each([
    ['semicolons and decimal commas', toCsv([{ ...ROW, lat: '45,76', lng: '-1,68' }], ';')],
    ['tabs', toCsv([ROW], '\t')],
    ['a BOM and CRLF', `\uFEFF${toCsv([ROW]).replaceAll('\n', '\r\n')}`],
    ['a title and empty rows', `Partners 2027\n\n${toCsv([ROW])},,,\n`],
    ['typed headers', toCsv([ROW]).replace('mobile_service', ' Mobile Service')],
  ])('gives the same result with %s', (_, text) => {
    expect(readText(text)).toEqual(readText(toCsv([ROW])));
  });

  test.each([
    [{ name: ' ' }, 'missingName'],
    [{ lat: '145' }, 'invalidPosition'],
    [{ lng: '' }, 'invalidPosition'],
    [{ professions: '' }, 'missingProfession'],
    [{ professions: 'baker' }, 'unknownProfession'],
    [{ specialties: 'bread' }, 'unknownSpecialty'],
    [{ mobile_service: 'sometimes' }, 'invalidValue'],
    [{ email: 'garage' }, 'invalidValue'],
    [{ id: 'g1' }, 'duplicateId'],
  ])('rejects the row with %j as %s', (overrides, cause) => {
    const { rejectedRows } = readText(toCsv([ROW, { ...ROW, id: 'g2', ...overrides }]));
    expect(rejectedRows).toMatchObject([{ location: 'line 3', cause }]);
  });

  test('rejects a row that unquoted decimal commas have shifted', () => {
    const { rejectedRows } = readText('name,professions,lat,lng\nGarage,repair,45,76,4,85\n');
    expect(rejectedRows).toMatchObject([{ cause: 'invalidColumnCount' }]);
  });

  test('refuses a file without the required columns', () => {
    expect(() => readText('name,lat,lng\n')).toThrow('name, professions, lat, lng');
  });

  test('refuses a file that is not UTF-8', () => {
    expect(() => readProfessionals(Buffer.from(toCsv([ROW]), 'latin1'))).toThrow('utf-8');
  });
});
