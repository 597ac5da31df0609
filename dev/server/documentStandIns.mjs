export function createDocumentStandIns() {
  return {};
}
