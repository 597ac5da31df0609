export function createImagePickerStandIn() {
  return {};
}
