import {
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

function toPickedImage({ canceled, assets }) {
  return canceled ? null : { uri: assets[0].uri };
}

/** Each picker resolves to `{ uri }`, or to null when the user cancels. */
export function createImagePickerAdapter() {
  return {
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
    takePhoto: async () => toPickedImage(await launchCameraAsync(PICKER_OPTIONS)),
    /** The system's picker needs no permission. */
    pickPhoto: async () => toPickedImage(await launchImageLibraryAsync(PICKER_OPTIONS)),
  };
}
