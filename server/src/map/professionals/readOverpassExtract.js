import { isEmailAddress } from '../../../../domain/preferences.js';
import { joinAddress, parsePhone, parsePosition, parseText, parseWebsite } from '../values.js';

const TAGS_BY_PROFESSION = {
  repair: ['shop=car_repair', 'service:vehicle:car_repair=yes', 'service:vehicle:repairs=yes'],
  tyres: ['shop=tyres'],
  inspection: ['amenity=vehicle_inspection', 'service:vehicle:inspection=yes'],
  body_shop: ['service:vehicle:body_repair=yes'],
  motorcycle: ['shop=motorcycle', 'shop=motorcycle_repair', 'motorcycle:repair=yes'],
  car_wash: ['amenity=car_wash'],
  parts: ['shop=car_parts', 'service:vehicle:car_parts=yes'],
  dealer: ['shop=car'],
  towing: ['service:vehicle:towing=yes'],
};

const TAGS_BY_SPECIALTY = {
  air_conditioning: ['service:vehicle:air_conditioning=yes'],
  alignment: ['service:vehicle:alignment=yes'],
  batteries: ['service:vehicle:batteries=yes'],
  bodywork: ['service:vehicle:body_repair=yes'],
  brakes: ['service:vehicle:brakes=yes'],
  diagnostics: ['service:vehicle:diagnostics=yes'],
  electrical: ['service:vehicle:electrical=yes'],
  exhaust: ['service:vehicle:muffler=yes'],
  glass: ['service:vehicle:glass=yes'],
  oil_change: ['service:vehicle:oil_change=yes'],
  painting: ['service:vehicle:painting=yes'],
  transmission: ['service:vehicle:transmission=yes'],
  trucks: ['service:vehicle:truck_repair=yes'],
  tyres: ['service:vehicle:tyres=yes', 'shop=tyres'],
};

const TAGS_BY_SERVICE = {
  'Automatic wash': ['automated=yes'],
  'Self-service': ['self_service=yes'],
  'Motorcycle repairs': ['motorcycle:repair=yes', 'shop=motorcycle_repair'],
  'Motorcycle parts': ['motorcycle:parts=yes'],
  'Motorcycle sales': ['motorcycle:sales=yes'],
};

/** OpenStreetMap separates several values of one tag with semicolons. */
const splitValues = (value) => (parseText(value) ?? '').split(';').map((text) => text.trim());

function listMatches(tags, tagsByKey) {
  function hasTag(tag) {
    const [key, value] = tag.split('=');
    return splitValues(tags[key]).includes(value);
  }
  return Object.keys(tagsByKey).filter((key) => tagsByKey[key].some(hasTag));
}

const getContact = (tags, key) => splitValues(tags[key] ?? tags[`contact:${key}`])[0];

function parseTags(tags) {
  const street = [tags['addr:housenumber'], tags['addr:street']].map(parseText).join(' ');
  const email = getContact(tags, 'email');
  return {
    name: parseText(tags.name) ?? parseText(tags.brand) ?? parseText(tags.operator),
    professions: listMatches(tags, TAGS_BY_PROFESSION),
    specialties: listMatches(tags, TAGS_BY_SPECIALTY),
    services: listMatches(tags, TAGS_BY_SERVICE),
    // OpenStreetMap has no tag for it.
    mobileService: null,
    phone: parsePhone(getContact(tags, 'phone')),
    email: isEmailAddress(email) ? email : null,
    website: parseWebsite(getContact(tags, 'website')),
    address: joinAddress(street, tags['addr:postcode'], tags['addr:city']),
    openingHours: parseText(tags.opening_hours),
  };
}

function parseElement(element) {
  const { type, id, tags, center = element } = element ?? {};
  if (!['node', 'way', 'relation'].includes(type) || !Number.isInteger(id)) {
    return { cause: 'invalidId', message: 'type or id is invalid' };
  }
  const position = parsePosition(center?.lat, center?.lon);
  if (!position) {
    return { cause: 'invalidPosition', message: `${type}/${id} has no position: use "out center"` };
  }
  const professional = { id: `${type}/${id}`, ...position, ...parseTags(tags ?? {}) };
  if (professional.professions.length === 0) {
    return {
      cause: 'missingProfession',
      message: `${type}/${id} has no tag of a known profession`,
    };
  }
  return { professional };
}

/**
 * Reads an Overpass `out center` JSON response. Returns one result an element:
 * `{ location, professional }`, or `{ location, cause, message }` for a rejected one.
 */
export function readOverpassExtract(text) {
  const { elements, remark } = JSON.parse(text);
  if (!Array.isArray(elements)) throw new Error('Overpass extract has no "elements" array');
  // Overpass reports a timeout as a remark beside partial data.
  if (remark) throw new Error(`Overpass extract is incomplete: ${remark}`);
  return elements.map((element, index) => ({
    location: `element ${index + 1}`,
    ...parseElement(element),
  }));
}
