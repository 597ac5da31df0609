export function createDocumentAdapters() {
  return {};
}
