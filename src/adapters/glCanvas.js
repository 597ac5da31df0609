export function createGlCanvasAdapter() {
  return {};
}
