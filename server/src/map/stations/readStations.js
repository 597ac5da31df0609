import { toIsoTime } from '../../../../domain/dates.js';
import { STATION_SERVICES } from '../../../../domain/map/fuels.js';
import { parseParisTimeMs } from '../parisTime.js';
import { joinAddress, parseBoolean, parseDecimal, parsePosition, parseText } from '../values.js';
import { parseWeekSlots, toList } from './openingHours.js';
import { FEED_FUEL_NAMES, readStationRows } from './stationRows.js';

// In euros a litre. A price outside this range is a typing error, such as 9.999.
const MIN_PRICE = 0.3;
const MAX_PRICE = 5;
const COORDINATE_SCALE = 100_000;
const AUTOMAT_SERVICE = 'Automate CB 24/24';

const FEED_SERVICE_NAMES = {
  air: ['Station de gonflage'],
  car_wash: ['Lavage automatique', 'Lavage manuel'],
  repair: ['Services réparation / entretien'],
  charging: ['Bornes électriques'],
  cng: ['GNV'],
  truck_lane: ['Piste poids lourds'],
  shop: ['Boutique alimentaire', 'Boutique non alimentaire'],
  food: ['Restauration à emporter', 'Restauration sur place'],
  toilets: ['Toilettes publiques'],
  cash_machine: ['DAB (Distributeur automatique de billets)'],
  bottled_gas: ['Vente de gaz domestique (Butane, Propane)'],
};

/** Returns the id without leading zeros, which the feed drops and the names list keeps. */
export function parseStationId(value) {
  return /^0*(\d{1,12})$/.exec(parseText(value) ?? '')?.[1] ?? null;
}

function parseEmbeddedJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function parseStationPosition({ geom, latitude, longitude }) {
  const [lat, lng] = typeof geom === 'string' ? geom.split(',') : [geom?.lat, geom?.lon];
  const [scaledLat, scaledLng] = [latitude, longitude].map((value) => {
    const coordinate = parseDecimal(value);
    return coordinate === null ? null : coordinate / COORDINATE_SCALE;
  });
  return parsePosition(lat, lng) ?? parsePosition(scaledLat, scaledLng);
}

function parseFuels(row) {
  const fuels = { prices: {}, pricesUpdatedAt: {}, shortages: [] };
  for (const [fuel, name] of Object.entries(FEED_FUEL_NAMES)) {
    const prefix = name.toLowerCase();
    const outageType = parseText(row[`${prefix}_rupture_type`]);
    const price = parseDecimal(row[`${prefix}_prix`]);
    const isPriced = outageType === null && price >= MIN_PRICE && price <= MAX_PRICE;
    // The feed appends +00:00 to Paris wall-clock time.
    const updatedAtMs = isPriced ? parseParisTimeMs(row[`${prefix}_maj`]) : null;

    fuels.prices[fuel] = isPriced ? price : null;
    fuels.pricesUpdatedAt[fuel] = updatedAtMs === null ? null : toIsoTime(updatedAtMs);
    if (outageType === 'temporaire') fuels.shortages.push(fuel);
  }
  return fuels;
}

function parseDetails(row) {
  const serviceNames = toList(parseEmbeddedJson(row.services)?.service);
  return {
    address: joinAddress(row.adresse, row.cp, row.ville),
    ...parseFuels(row),
    services: STATION_SERVICES.filter((service) =>
      FEED_SERVICE_NAMES[service].some((name) => serviceNames.includes(name)),
    ),
    isAlwaysOpen:
      parseBoolean(row.horaires_automate_24_24) === true || serviceNames.includes(AUTOMAT_SERVICE),
    weekSlots: parseWeekSlots(parseEmbeddedJson(row.horaires)),
  };
}

/** Reads the French fuel-price feed, as its JSON or CSV export. */
export async function readStations(chunks, report) {
  const stationsById = new Map();
  for await (const row of readStationRows(chunks, report)) {
    const id = parseStationId(row.id);
    const position = parseStationPosition(row);
    if (id === null) report.rejectRow('invalidId');
    else if (position === null) report.rejectRow('invalidPosition');
    else if (stationsById.has(id)) report.rejectRow('duplicateId');
    else stationsById.set(id, { id, ...position, ...parseDetails(row) });
  }
  return [...stationsById.values()];
}
