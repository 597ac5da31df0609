export function createPrinterStandIn() {
  return {};
}
