export function createMapStandIns() {
  return {};
}
