import TrendingDown from 'lucide-react-native/icons/trending-down';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';

import { getSearchCriteria } from '../../../domain/map/filters';
import { isPriceCurrent, listCheapestStations } from '../../../domain/map/prices';
import { formatCount } from '../../../domain/text';
import {
  describeAvailability,
  findMaxPowerKw,
  formatFuelPrice,
  formatPower,
  formatProfessions,
  PRICE_NOT_AVAILABLE,
} from '../../formatting/places';
import { getPlaceIcon, getPlaceTitle, SEGMENTS } from './segments';

// Each function returns the MarkerPill props, and the `detail` that a screen reader adds to the name.

function describeStation(station, { filters: { fuel }, cheapestStations, formatter, nowMs }) {
  const { icon, tone } = SEGMENTS.stations;
  if (!fuel) return { icon, tone, variant: 'filled' };
  if (!isPriceCurrent(station, fuel, nowMs)) return { icon, detail: PRICE_NOT_AVAILABLE };

  const text = formatFuelPrice(station, fuel, formatter);
  if (!cheapestStations.includes(station)) return { text, detail: text };
  const detail = `${text}, cheapest`;
  return { icon: TrendingDown, text, variant: 'filled', tone: 'success', detail, zIndex: 2 };
}

function describeChargePoint(chargePoint, { filters, formatter }) {
  const { availableCount, pointCount } = chargePoint;
  const powerKw = findMaxPowerKw(chargePoint, filters.connector);
  return {
    icon: availableCount === 0 ? ZapOff : Zap,
    text: powerKw && formatPower(powerKw, formatter),
    detail: describeAvailability(availableCount, pointCount).label,
    ...(availableCount > 0 && { variant: 'filled', tone: 'success' }),
  };
}

function describeProfessional(professional) {
  return {
    icon: getPlaceIcon(professional, 'professionals'),
    variant: 'filled',
    tone: SEGMENTS.professionals.tone,
    detail: formatProfessions(professional),
  };
}

const DESCRIBERS_BY_SEGMENT = {
  professionals: describeProfessional,
  stations: describeStation,
  chargePoints: describeChargePoint,
};

/** A cluster of stations shows its lowest price, so that clustering hides no bargain. */
function describeCluster(places, { filters, formatter, nowMs }) {
  const { segment, fuel } = getSearchCriteria(filters);
  const { noun, tone } = SEGMENTS[segment];
  const label = `Group of ${formatCount(places.length, noun)}`;
  const [cheapestStation] = fuel ? listCheapestStations(places, fuel, nowMs) : [];
  if (!cheapestStation) {
    return { label, pill: { text: String(places.length), variant: 'tinted', tone } };
  }
  const text = formatFuelPrice(cheapestStation, fuel, formatter);
  return { label: `${label}, from ${text}`, pill: { text, suffix: `+${places.length - 1}`, tone } };
}

/** Returns the accessible `label`, the `zIndex` and the `pill` props of the marker for `places`. */
export function describeMarker(places, context) {
  const { segment } = context.filters;
  if (places.length > 1) return { ...describeCluster(places, context), zIndex: 0 };
  const { detail, zIndex = 1, ...pill } = DESCRIBERS_BY_SEGMENT[segment](places[0], context);
  const label = [getPlaceTitle(places[0], segment), detail].filter(Boolean).join(', ');
  return { label, zIndex, pill };
}
