import { render, screen } from '@testing-library/react-native';

import { createGlCanvasAdapter } from './glCanvas';

test('three is evaluated only when the canvas is loaded, and the canvas mounts', () => {
  const adapter = createGlCanvasAdapter();
  expect(globalThis.__THREE__).toBeUndefined();

  const Canvas = adapter.loadCanvas();
  render(<Canvas testID="canvas" />);
  expect(globalThis.__THREE__).toBeDefined();
  expect(screen.getByTestId('canvas')).toBeOnTheScreen();
});
