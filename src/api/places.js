/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {Schemas['Professional'] | Schemas['Station'] | Schemas['ChargePoint']} Place */

const PATHS_BY_SEGMENT = {
  professionals: '/professionals',
  stations: '/stations',
  chargePoints: '/chargepoints',
};

/**
 * `params` holds the bounding box and the filters; axios omits a null one.
 * @returns {Promise<{ status: string, items: Place[], isTruncated: boolean, credits: Schemas['DataCredit'][] }>}
 */
export async function fetchPlaces(http, segment, { params, signal }) {
  return (await http.get(PATHS_BY_SEGMENT[segment], { params, signal })).data;
}
