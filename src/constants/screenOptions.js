/** For editors. A native modal would cover the sheets and toasts, which the root view hosts. */
export const EDITOR_SCREEN_OPTIONS = { animation: 'slide_from_bottom' };
