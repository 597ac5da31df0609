/** Returns the `formatTick` of a price axis. Prices read as "1.80", never "1.8". */
export function createPriceTickFormat({ formatCurrency }, currency) {
  return (tick, decimalCount) =>
    formatCurrency(tick, currency, decimalCount === 1 ? 2 : decimalCount);
}
