import { PROFESSION_LABELS, SPECIALTY_LABELS } from '../../../../domain/map/professions.js';
import { isEmailAddress } from '../../../../domain/preferences.js';
import { parseBoolean, parsePhone, parsePosition, parseText, parseWebsite } from '../values.js';
import { readOperatorRows, toKeyword } from './operatorRows.js';

class InvalidRowError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

const splitList = (text, separator) => text.split(separator).map(parseText).filter(Boolean);

/** Returns the keys of `labels` that `text` lists, by key or by label. */
function parseKeys(text, { labels, field, code }) {
  const keys = splitList(text, /[|;,\n]/).map((value) => {
    const key = Object.keys(labels).find((candidate) =>
      [candidate, labels[candidate]].map(toKeyword).includes(toKeyword(value)),
    );
    if (key) return key;
    const expected = Object.keys(labels).join(', ');
    throw new InvalidRowError(code, `${field} has "${value}"; expected one of ${expected}`);
  });
  return [...new Set(keys)];
}

/** An empty cell is null; an unreadable one rejects the row, so that the operator corrects it. */
function parseOptional(values, field, parseValue) {
  const text = parseText(values[field]);
  const value = text === null ? null : parseValue(text);
  if (text !== null && value === null) {
    throw new InvalidRowError('invalidValue', `${field} has the invalid value "${text}"`);
  }
  return value;
}

function parseIdentity(values) {
  const name = parseText(values.name);
  if (!name) throw new InvalidRowError('missingName', 'name is empty');
  const position = parsePosition(values.lat, values.lng);
  if (!position) {
    const message = `lat "${values.lat}" and lng "${values.lng}" are not a position in degrees`;
    throw new InvalidRowError('invalidPosition', message);
  }
  const id = parseText(values.id) ?? `${toKeyword(name)}@${position.lat},${position.lng}`;
  return { id, name, ...position };
}

function parseProfessions(text) {
  const options = { labels: PROFESSION_LABELS, field: 'professions', code: 'unknownProfession' };
  const professions = parseKeys(text, options);
  if (professions.length > 0) return professions;
  throw new InvalidRowError('missingProfession', 'professions is empty');
}

function parseProfessional({ values, hasExtraCells }) {
  if (hasExtraCells) {
    throw new InvalidRowError('invalidColumnCount', 'row has more cells than the header');
  }
  return {
    ...parseIdentity(values),
    professions: parseProfessions(values.professions),
    specialties: parseKeys(values.specialties, {
      labels: SPECIALTY_LABELS,
      field: 'specialties',
      code: 'unknownSpecialty',
    }),
    services: [...new Set(splitList(values.services, /[|;\n]/))],
    mobileService: parseOptional(values, 'mobileService', parseBoolean),
    phone: parseOptional(values, 'phone', parsePhone),
    email: parseOptional(values, 'email', (text) => (isEmailAddress(text) ? text : null)),
    website: parseOptional(values, 'website', parseWebsite),
    address: parseText(values.address),
    openingHours: parseText(values.openingHours),
  };
}

/**
 * Reads the operator's CSV of professionals. Returns one result a row:
 * `{ location, professional }`, or `{ location, cause, message }` for a rejected one.
 */
export function readOperatorCsv(text) {
  return readOperatorRows(text).map((row) => {
    const location = `line ${row.lineNumber}`;
    try {
      return { location, professional: parseProfessional(row) };
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error;
      return { location, cause: error.code, message: error.message };
    }
  });
}
