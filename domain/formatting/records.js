import { joinPartLabels } from '../parts/catalog.js';
import { getRecordTitle } from '../records.js';

function getFillLabel({ energyType, fullTank }) {
  if (energyType === 'electricity') return fullTank ? 'Full charge' : 'Partial charge';
  return fullTank ? 'Full tank' : 'Partial fill';
}

/** Returns the name under which a record is listed, such as "Full tank · 36.2 L". */
export function formatRecordTitle(record, formatter, vehicleType) {
  const { kind, title, quantity, energyType, partIds } = record;
  if (kind === 'fuel' && quantity) {
    return `${getFillLabel(record)} · ${formatter.formatQuantity(quantity, energyType)}`;
  }
  if (kind === 'maintenance' && !title && partIds.length > 0) {
    return joinPartLabels(partIds, vehicleType);
  }
  return getRecordTitle(record);
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** Keeps `text`, such as a date, on one line. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00a0');
}
