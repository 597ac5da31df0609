/** Presses `sourceLabel`, such as "Take a photo", and answers the chooser with the file `buffer`. */
export async function chooseFile(phone, sourceLabel, { name, buffer }) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press(new RegExp(`^${sourceLabel}`));
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** Returns the locator of the viewer's image of the 1-based `pageNumber`. */
export function getPageImage(phone, pageNumber) {
  return phone.page.getByRole('img', { name: new RegExp(`, page ${pageNumber}$`) }).last();
}
