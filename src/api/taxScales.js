/** @returns {Promise<import('./schema').components['schemas']['TaxScaleSet']>} */
export async function fetchTaxScales(http) {
  return (await http.get('/tax-scales')).data;
}
