export function createGlCanvasStandIn() {
  return {};
}
