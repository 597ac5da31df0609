export function createImagePickerAdapter() {
  return {};
}
