import Supercluster from 'supercluster';
import { scaleArea } from '../../../domain/map/searchArea.js';

const TILE_SIZE = 256;
// Places that are still clustered at this zoom level share a car park, and are listed instead.
const MAX_EXPANSION_ZOOM = 17;
const MAX_ZOOM = 22;
// Markers just outside the view are already there when a pan starts.
const OVERSCAN_FACTOR = 1.6;

/** Returns the Web Mercator zoom level at which `bounds` spans `viewWidth` points. */
function getZoom({ west, east }, viewWidth) {
  return Math.log2((360 * viewWidth) / (TILE_SIZE * (east - west)));
}

/** `radius` is the distance, in points, within which markers merge. */
export function createClusterIndex(places, radius) {
  const features = places.map((place) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
    properties: { place },
  }));
  const options = { extent: TILE_SIZE, radius, maxZoom: MAX_ZOOM };
  return new Supercluster(options).load(features);
}

export function createSingleGroup(place) {
  return { lat: place.lat, lng: place.lng, places: [place], expansionBounds: null };
}

function toGroup(index, { geometry, properties }, { bounds, zoom }) {
  if (!properties.cluster) return createSingleGroup(properties.place);
  const [lng, lat] = geometry.coordinates;
  const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
  const scale = 2 ** (zoom - Math.max(expansionZoom + 0.25, zoom + 1));
  return {
    lat,
    lng,
    places: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.place),
    expansionBounds:
      expansionZoom > MAX_EXPANSION_ZOOM ? null : scaleArea(bounds, scale, { lat, lng }),
  };
}

/**
 * Groups the places around `bounds` that would overlap: `{ lat, lng, places, expansionBounds }`.
 * `expansionBounds` is the view that splits a group, or null when zooming cannot.
 */
export function listPlaceGroups(index, bounds, viewWidth) {
  const zoom = getZoom(bounds, viewWidth);
  const { south, west, north, east } = scaleArea(bounds, OVERSCAN_FACTOR);
  return index
    .getClusters([west, south, east, north], Math.floor(zoom))
    .map((feature) => toGroup(index, feature, { bounds, zoom }));
}
