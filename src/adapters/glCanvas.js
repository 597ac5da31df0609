export function createGlCanvasAdapter() {
  return {
    /** Evaluates three and expo-gl on the first call, which keeps them out of the app's start-up. */
    loadCanvas: () => require('@react-three/fiber/native').Canvas,
  };
}
