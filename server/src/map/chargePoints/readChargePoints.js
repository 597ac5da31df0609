import { createHash } from 'node:crypto';
import { foldText } from '../../../../domain/text.js';
import { readCsvRows } from '../feeds/feedRows.js';
import { parsePointRow, STATIC_FEED_LAYOUT } from './chargePointRows.js';

// Four decimals are about 11 m.
const SITE_POSITION_DECIMALS = 4;
const SITE_ID_LENGTH = 16;

/** Keeps the most recently updated row of each point id, and every row without an id. */
async function readPoints(chunks, report) {
  const pointsById = new Map();
  for await (const row of readCsvRows(chunks, { ...STATIC_FEED_LAYOUT, report })) {
    const point = parsePointRow(row);
    if (point.position === null) {
      report.rejectRow('invalidPosition');
      continue;
    }
    const key = point.id ?? Symbol();
    const previous = pointsById.get(key);
    if (previous) report.rejectRow('duplicateId');
    if (!previous || point.updatedAtMs > previous.updatedAtMs) pointsById.set(key, point);
  }
  return pointsById.values();
}

/**
 * The feed's station id does not identify a site: it can be a placeholder, the point's own id, or
 * shared across a town.
 */
function getSiteKey({ position, site }) {
  return [
    position.lat.toFixed(SITE_POSITION_DECIMALS),
    position.lng.toFixed(SITE_POSITION_DECIMALS),
    foldText(`${site.operator} ${site.address}`).replace(/\W/g, ''),
    site.isPublic,
  ].join('|');
}

function groupConnectors(points) {
  const connectors = new Map();
  for (const { id, plugs } of points) {
    for (const { type, maxKw } of plugs) {
      const key = `${type}|${maxKw}`;
      if (!connectors.has(key)) connectors.set(key, { type, maxKw, pointIds: [] });
      connectors.get(key).pointIds.push(id);
    }
  }
  return [...connectors.values()].sort((a, b) => b.maxKw - a.maxKw);
}

function createSite(key, points) {
  const [{ position, site }] = points;
  return {
    id: createHash('sha256').update(key).digest('hex').slice(0, SITE_ID_LENGTH),
    ...position,
    ...site,
    pointIds: points.map(({ id }) => id),
    connectors: groupConnectors(points),
  };
}

/** Reads the static IRVE feed, which has one row a charging point, into one item a site. */
export async function readChargePoints(chunks, report) {
  const pointsBySite = new Map();
  for (const point of await readPoints(chunks, report)) {
    const key = getSiteKey(point);
    if (!pointsBySite.has(key)) pointsBySite.set(key, []);
    pointsBySite.get(key).push(point);
  }
  return [...pointsBySite].map(([key, points]) => createSite(key, points));
}
