import { createStore } from 'zustand/vanilla';

import { createFilesStandIn } from './files';

/** The camera and the library both open the browser's file chooser. `store` holds the permission. */
export function createImagePickerStandIn() {
  const store = createStore(() => ({ isCameraAllowed: true }));
  const files = createFilesStandIn();
  const pickImage = () => files.pickDocument({ mimeTypes: ['image/jpeg', 'image/png'] });
  return {
    store,
    requestCameraPermission: async () => store.getState().isCameraAllowed,
    takePhoto: pickImage,
    pickPhoto: pickImage,
  };
}
