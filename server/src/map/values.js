import { foldText } from '../../../domain/text.js';

// Each parser returns null for a value that is absent or unreadable.

const MAX_TEXT_LENGTH = 300;
const TRUE_SPELLINGS = ['true', '1', 'vrai', 'yes', 'y', 'oui'];
const FALSE_SPELLINGS = ['false', '0', 'faux', 'no', 'n', 'non'];
const DECIMAL_PATTERN = /^[-+]?(\d+([.,]\d*)?|[.,]\d+)(e[-+]?\d+)?$/i;

export function parseText(value) {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  return (
    String(value)
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, MAX_TEXT_LENGTH) || null
  );
}

/** Accepts a number, or text with a point or a comma as the decimal separator. */
export function parseDecimal(value) {
  const text = parseText(value)?.replace('−', '-') ?? '';
  const number = DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(number) ? number : null;
}

export function parseBoolean(value) {
  const text = foldText(parseText(value) ?? '');
  if (TRUE_SPELLINGS.includes(text)) return true;
  return FALSE_SPELLINGS.includes(text) ? false : null;
}

/** Returns `{ lat, lng }`. (0, 0) is the feeds' placeholder for a missing position. */
export function parsePosition(latValue, lngValue) {
  const lat = parseDecimal(latValue);
  const lng = parseDecimal(lngValue);
  if (lat === null || lng === null || (lat === 0 && lng === 0)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function parsePhone(value) {
  const phone = parseText(value)?.replace(/^tel:\s*/i, '') ?? '';
  return /^[+(]*\d[\d ()./-]{2,30}$/.test(phone) ? phone : null;
}

/** Returns an http or https URL; a missing scheme is read as https. */
export function parseWebsite(value) {
  const text = parseText(value) ?? '';
  const url = URL.parse(/^[a-z][a-z\d+-]*:/i.test(text) ? text : `https://${text}`);
  const isWebsite = url && /^https?:$/.test(url.protocol) && url.hostname.includes('.');
  return isWebsite && !url.username ? url.href : null;
}

export function joinAddress(street, postcode, city) {
  const locality = [postcode, city].map(parseText).filter(Boolean).join(' ');
  return [parseText(street), locality].filter(Boolean).join(', ') || null;
}
