export function createPrinterAdapter() {
  return {};
}
