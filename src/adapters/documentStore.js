export function createDocumentStoreAdapter() {
  return {};
}
