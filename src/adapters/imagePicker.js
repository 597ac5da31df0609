import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  // Below 1, Android re-encodes the picture, which also turns HEIC into JPEG.
  quality: 0.85,
  // In its default mode, iOS returns HEIC.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** `result` has no `assets` when it is cancelled, and a pending one can be null or an error. */
function toPickedImage(result) {
  return result?.assets ? { uri: result.assets[0].uri } : null;
}

/** Each picker resolves to `{ uri }`, or to null when the user cancels. */
export function createImagePickerAdapter() {
  return {
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
    takePhoto: async () => toPickedImage(await launchCameraAsync(PICKER_OPTIONS)),
    /** The system's picker needs no permission. */
    pickPhoto: async () => toPickedImage(await launchImageLibraryAsync(PICKER_OPTIONS)),
    /** Returns, once, the photo of a picker during which Android destroyed the app's activity. */
    takeInterruptedPhoto: async () => toPickedImage(await getPendingResultAsync()),
  };
}
