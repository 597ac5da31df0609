/** Draws on the browser's own WebGL canvas instead of expo-gl's view. */
export function createGlCanvasStandIn() {
  return { loadCanvas: () => require('@react-three/fiber').Canvas };
}
