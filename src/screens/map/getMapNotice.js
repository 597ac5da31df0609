import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import ZoomIn from 'lucide-react-native/icons/zoom-in';

import { listActiveFilterNames } from '../../../domain/map/filters';
import { isAreaTooLarge, scaleArea } from '../../../domain/map/searchArea';
import { describeError } from '../../feedback/errorMessages';
import { PRICE_NOT_AVAILABLE } from '../../formatting/places';
import { SEGMENTS } from './segments';

export const NO_MAP_MESSAGE = 'This version has no map view, so it lists the places around you.';

const WIDER_AREA_FACTOR = 3;

const createRetryAction = (query) => ({ label: 'Try again', onPress: () => query.refetch() });

function getConnectionNotice({ isOnline, search: { query } }) {
  if (!isOnline) {
    return {
      icon: CloudOff,
      tone: 'neutral',
      title: 'You’re offline',
      message: 'The map needs a connection. Your logbook still works.',
    };
  }
  if (!query.isError) return null;
  const isUnreachable = query.error.code === 'unreachable';
  return {
    icon: isUnreachable ? CloudOff : TriangleAlert,
    tone: isUnreachable ? 'neutral' : 'danger',
    title: isUnreachable ? 'You’re offline' : 'The search didn’t work',
    message: describeError(query.error),
    action: createRetryAction(query),
  };
}

function getAreaNotice({ area, location, hasMap }) {
  if (!area.isTooLarge || location.isLocating) return null;
  const action = location.isDenied
    ? { label: 'Open Settings', onPress: location.openSettings }
    : { label: 'Use my location', onPress: location.locate };
  if (!hasMap) {
    const title = 'Your location is needed';
    return { icon: LocateFixed, tone: 'info', title, message: NO_MAP_MESSAGE, action };
  }
  const message = location.isDenied
    ? 'Location is off for Kilomark. Choose an area on the map, or allow it.'
    : 'Pick a smaller area, or look around you.';
  return { icon: ZoomIn, tone: 'info', title: 'Zoom in to search', message, action };
}

function getFeedNotice({ filters, search: { query } }) {
  const { dataName, noun } = SEGMENTS[filters.segment];
  const noticesByStatus = {
    notConfigured: {
      icon: Info,
      tone: 'info',
      title: `No ${dataName} yet`,
      message: `This Kilomark server hasn’t been set up with a source of ${noun}s.`,
    },
    loading: {
      icon: Hourglass,
      tone: 'info',
      title: 'Almost ready',
      message: `The server is loading the ${dataName}. Results will appear by themselves.`,
    },
    unavailable: {
      icon: TriangleAlert,
      tone: 'warning',
      title: `No ${dataName} right now`,
      message: 'The source isn’t answering. Try again in a few minutes.',
      action: createRetryAction(query),
    },
  };
  return noticesByStatus[query.data?.status] ?? null;
}

function getEmptyNotice({ area, filters, search: { query }, changeFilters }) {
  if (query.data?.items.length !== 0 || query.isPlaceholderData) return null;
  const notice = {
    icon: MapPinOff,
    tone: 'neutral',
    title: `No ${SEGMENTS[filters.segment].noun}s here`,
  };
  if (query.data.isOutsideCoverage) {
    const title = filters.segment === 'stations' ? PRICE_NOT_AVAILABLE : notice.title;
    return { ...notice, title, message: 'This area is outside the region that our data covers.' };
  }

  const widerArea = scaleArea(area.searchedArea, WIDER_AREA_FACTOR);
  const clearedFilters = listActiveFilterNames(filters).map((name) => [name, null]);
  const [action, secondaryAction] = [
    !isAreaTooLarge(widerArea) && {
      label: 'Search wider',
      onPress: () => area.moveToArea(widerArea),
    },
    clearedFilters.length > 0 && {
      label: 'Clear filters',
      onPress: () => changeFilters(Object.fromEntries(clearedFilters)),
    },
  ].filter(Boolean);
  const message =
    clearedFilters.length > 0
      ? 'Nothing in this area matches your filters.'
      : 'We don’t know of any in this area.';
  return { ...notice, message, action, secondaryAction };
}

/** Returns the EmptyState props that explain missing or outdated results, or null. */
export function getMapNotice(state) {
  return (
    getConnectionNotice(state) ??
    getAreaNotice(state) ??
    getFeedNotice(state) ??
    getEmptyNotice(state)
  );
}
