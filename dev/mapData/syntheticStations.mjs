import Papa from 'papaparse';
import { createRandom } from '../random.mjs';
import { listLocations } from './syntheticValues.mjs';

const HOUR_MS = 3_600_000;
const BRANDS = ['Azur', 'Octane', 'Routéo', 'Hexagone', 'Cap Sud'];
const SERVICES = [
  'Station de gonflage',
  'Boutique alimentaire',
  'Lavage automatique',
  'Toilettes publiques',
  'DAB (Distributeur automatique de billets)',
  'Restauration à emporter',
];
const FUELS = [
  { prefix: 'gazole', basePrice: 1.66, probability: 0.97 },
  { prefix: 'e10', basePrice: 1.72, probability: 0.9 },
  { prefix: 'sp95', basePrice: 1.77, probability: 0.35 },
  { prefix: 'sp98', basePrice: 1.83, probability: 0.8 },
  { prefix: 'e85', basePrice: 0.76, probability: 0.45 },
  { prefix: 'gplc', basePrice: 0.94, probability: 0.25 },
];

const parisTimeFormat = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Paris',
  dateStyle: 'short',
  timeStyle: 'medium',
});

/** Like the real feed, appends +00:00 to Paris wall-clock time. */
const formatFeedTime = (timeMs) => `${parisTimeFormat.format(timeMs).replace(' ', 'T')}+00:00`;

function createFuelFields(random, nowMs) {
  const isReporting = random.getBoolean(0.94);
  const margin = random.getNumber(0, 0.19);
  const updatedAt = formatFeedTime(nowMs - (1 + random.getNumber() ** 6 * 300) * HOUR_MS);
  const fields = {};
  for (const { prefix, basePrice, probability } of FUELS) {
    const isSold = isReporting && random.getBoolean(probability);
    const hasShortage = isSold && random.getBoolean(0.07);
    const price = Number((basePrice + margin + random.getNumber(0, 0.03)).toFixed(3));
    const isPriced = isSold && !hasShortage;
    fields[`${prefix}_prix`] = isPriced ? price : null;
    fields[`${prefix}_maj`] = isPriced ? updatedAt : null;
    fields[`${prefix}_rupture_type`] = hasShortage ? 'temporaire' : null;
  }
  return fields;
}

function createHours() {
  const horaire = { '@ouverture': '06.30', '@fermeture': '21.00' };
  const jour = ['1', '2', '3', '4', '5', '6', '7'].map((id) => ({
    '@id': id,
    '@ferme': '',
    horaire,
  }));
  return JSON.stringify({ '@automate-24-24': '', jour });
}

/** Returns the fuel feed as its JSON export, and the matching OpenStreetMap list of names. */
export function createStationFeeds({ cities, countPerCity, nowMs }) {
  const random = createRandom(101);
  const rows = [];
  const nameRows = [];
  for (const { city, district, street, lat, lng } of listLocations(random, cities, countPerCity)) {
    const id = 1_000_001 + rows.length;
    const brand = random.pickItem(BRANDS);
    rows.push({
      id,
      latitude: String(Math.round(lat * 1e5)),
      longitude: String(Math.round(lng * 1e5)),
      geom: { lon: lng, lat },
      cp: city.postcode,
      adresse: street,
      ville: city.name,
      horaires: random.getBoolean(0.7) ? createHours() : null,
      horaires_automate_24_24: random.getBoolean(0.55) ? 'Oui' : 'Non',
      services: JSON.stringify({ service: random.pickSubset(SERVICES, 0.5) }),
      ...createFuelFields(random, nowMs),
    });
    if (random.getBoolean(0.97)) {
      nameRows.push({ 'ref:FR:prix-carburants': `0${id}`, brand, name: `Relais ${district}` });
    }
  }
  return { stations: JSON.stringify(rows), stationNames: Papa.unparse(nameRows) };
}
