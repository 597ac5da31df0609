import Flatbush from 'flatbush';
import {
  getBoundsCenter,
  isInBounds,
  MAX_MAP_RESULT_COUNT,
} from '../../../../domain/map/bounds.js';
import { openPackedTexts, packTexts } from './packedTexts.js';

// Keeps a place on a corner of the bounds within the search radius despite rounding.
const RADIUS_MARGIN_DEGREES = 1e-6;

const toTagMask = (tags, allTags) =>
  tags.reduce((mask, tag) => mask | (1 << allTags.indexOf(tag)), 0);

/**
 * Packs the non-empty `places` into transferable buffers. `listTags(place)` returns the members of
 * `allTags` (at most 8) by which a search can select the place.
 */
export function packSpatialIndex(places, { allTags, listTags }) {
  const tree = new Flatbush(places.length);
  for (const { lat, lng } of places) tree.add(lng, lat);
  tree.finish();
  const tagMasks = Uint8Array.from(places, (place) => toTagMask(listTags(place), allTags));
  return {
    tree: tree.data,
    lats: Float64Array.from(places, ({ lat }) => lat).buffer,
    lngs: Float64Array.from(places, ({ lng }) => lng).buffer,
    tagMasks: tagMasks.buffer,
    ...packTexts(places.map((place) => JSON.stringify(place))),
  };
}

export function openSpatialIndex(buffers, { allTags }) {
  const tree = Flatbush.from(buffers.tree);
  const lats = new Float64Array(buffers.lats);
  const lngs = new Float64Array(buffers.lngs);
  const tagMasks = new Uint8Array(buffers.tagMasks);
  const texts = openPackedTexts(buffers);

  /** Returns the places in `bounds` that have `tag`, if given, closest to the centre first. */
  function searchPlaces(bounds, tag) {
    const { lat, lng } = getBoundsCenter(bounds);
    const radius = Math.hypot(bounds.north - lat, bounds.east - lng) + RADIUS_MARGIN_DEGREES;
    const mask = tag ? toTagMask([tag], allTags) : 0;
    const isMatch = (index) =>
      (tagMasks[index] & mask) === mask &&
      isInBounds({ lat: lats[index], lng: lngs[index] }, bounds);

    const indexes = tree.neighbors(lng, lat, MAX_MAP_RESULT_COUNT + 1, radius, isMatch);
    return {
      places: indexes.slice(0, MAX_MAP_RESULT_COUNT).map((i) => JSON.parse(texts.getText(i))),
      isTruncated: indexes.length > MAX_MAP_RESULT_COUNT,
    };
  }

  const coverage = { south: tree.minY, west: tree.minX, north: tree.maxY, east: tree.maxX };
  return { searchPlaces, coverage };
}
