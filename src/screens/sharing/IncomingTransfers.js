export function IncomingTransfers() {
  return null;
}
