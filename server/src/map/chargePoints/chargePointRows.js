import { CONNECTOR_TYPES } from '../../../../domain/map/connectors.js';
import { roundTo } from '../../../../domain/numbers.js';
import { foldText } from '../../../../domain/text.js';
import { parseBoolean, parseDecimal, parsePhone, parsePosition, parseText } from '../values.js';

// Where a field has two names, the second is that of version 3 of the IRVE schema.
export const STATIC_FEED_LAYOUT = {
  columns: {
    pointId: ['id_pdc_itinerance'],
    name: ['nom_station'],
    brand: ['nom_enseigne'],
    operator: ['nom_operateur'],
    phone: ['telephone_operateur'],
    address: ['adresse_station'],
    lat: ['consolidated_latitude', 'station_latitude'],
    lng: ['consolidated_longitude', 'station_longitude'],
    coordinates: ['coordonneesXY'],
    power: ['puissance_nominale', 'puissance_nominale_kw'],
    updatedAt: ['date_maj', 'horodatage_maj'],
    access: ['condition_acces'],
    openingHours: ['horaires'],
    isFree: ['gratuit'],
    acceptsCard: ['paiement_cb'],
    pricing: ['tarification'],
    ccs: ['prise_type_combo_ccs'],
    type2: ['prise_type_2'],
    chademo: ['prise_type_chademo'],
    domestic: ['prise_type_ef'],
    mcs: ['prise_type_mcs'],
    other: ['prise_type_autre'],
  },
  requiredFields: ['pointId', 'power', 'type2'],
};

// Figures from here up are watts; 1242 and 1500 occur as kilowatts.
const MIN_WATTS = 2000;
const MAX_PRICING_LENGTH = 120;
// In ascending order of power. Direct-current plugs have no limit here.
const ALTERNATING_CURRENT_LIMITS_KW = { domestic: 3.7, type2: 44 };

/** Returns the id in upper case without `*` separators, or null for the feed's placeholder. */
export function parsePointId(value) {
  const id = parseText(value)?.replaceAll('*', '').toUpperCase();
  return id && !id.startsWith('NON CONCERN') ? id : null;
}

function parsePowerKw(value) {
  const power = parseDecimal(value);
  if (!(power > 0)) return null;
  return roundTo(power >= MIN_WATTS ? power / 1000 : power, 1) || null;
}

function listPlugTypes(row) {
  // Version 3 of the schema lists the other plugs as a JSON array.
  const hasPlug = (value) => parseBoolean(value) ?? /^\s*\[\s*"/.test(value ?? '');
  return CONNECTOR_TYPES.filter((type) => hasPlug(row[type]));
}

const getLimitKw = (type) => ALTERNATING_CURRENT_LIMITS_KW[type] ?? Infinity;

/** A row has one power figure, that of its strongest plug: a weaker plug's power can be unknown. */
function parsePlugs(row) {
  const powerKw = parsePowerKw(row.power);
  const types = listPlugTypes(row);
  const highestLimitKw = Math.max(...types.filter((type) => type !== 'other').map(getLimitKw));
  return types.map((type) => {
    const isKnown = getLimitKw(type) >= highestLimitKw || powerKw <= getLimitKw(type);
    return { type, maxKw: isKnown ? powerKw : null };
  });
}

function parseRowPosition({ lat, lng, coordinates = '' }) {
  const [listedLng, listedLat] = coordinates.replace(/[[\]]/g, '').split(',');
  return parsePosition(lat, lng) ?? parsePosition(listedLat, listedLng);
}

/** Roaming platforms name a station "Brand/identifier". */
function parseName({ name, brand }) {
  const [stationName, brandName] = [parseText(name), parseText(brand)];
  return !stationName || stationName.startsWith(`${brandName}/`) ? brandName : stationName;
}

/** Matches a word without accents, since "Accès" is corrupted in many rows. */
function parseIsPublic(value = '') {
  const text = foldText(value);
  if (text.includes('libre')) return true;
  return text.includes('serv') ? false : null;
}

/** The column also holds links, booleans and disclaimers: keep only a short text with a figure. */
function parsePricing(value) {
  const text = parseText(value) ?? '';
  const isTariff = /\d/.test(text) && /€|kwh|cts|eur/i.test(text) && !/https?:/i.test(text);
  return isTariff && text.length <= MAX_PRICING_LENGTH ? text : null;
}

/** Converts a row of STATIC_FEED_LAYOUT to one charging point; `position` is null if invalid. */
export function parsePointRow(row) {
  return {
    id: parsePointId(row.pointId),
    updatedAtMs: Date.parse(row.updatedAt) || 0,
    position: parseRowPosition(row),
    plugs: parsePlugs(row),
    site: {
      name: parseName(row),
      operator: parseText(row.operator) ?? parseText(row.brand),
      address: parseText(row.address),
      phone: parsePhone(row.phone),
      openingHours: parseText(row.openingHours),
      pricing: parsePricing(row.pricing),
      isPublic: parseIsPublic(row.access),
      isFree: parseBoolean(row.isFree),
      acceptsCard: parseBoolean(row.acceptsCard),
    },
  };
}
