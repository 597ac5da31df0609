import { createStore } from 'zustand/vanilla';

import { createFilesStandIn } from './files';

/**
 * The camera and the library both open the browser's file chooser. `store` holds the permission,
 * and the `{ uri }` of an interrupted photo.
 */
export function createImagePickerStandIn() {
  const store = createStore(() => ({ isCameraAllowed: true, interruptedPhoto: null }));
  const files = createFilesStandIn();
  const pickImage = () => files.pickDocument({ mimeTypes: ['image/jpeg', 'image/png'] });
  return {
    store,
    requestCameraPermission: async () => store.getState().isCameraAllowed,
    takePhoto: pickImage,
    pickPhoto: pickImage,
    async takeInterruptedPhoto() {
      const { interruptedPhoto } = store.getState();
      store.setState({ interruptedPhoto: null });
      return interruptedPhoto;
    },
  };
}
