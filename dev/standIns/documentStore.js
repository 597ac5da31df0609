export function createDocumentStoreStandIn() {
  return {};
}
