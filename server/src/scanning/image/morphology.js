/** Applies `select` (Math.max or Math.min) along each row, and returns the result transposed. */
function filterRowsAndTranspose({ pixels, width, height }, select, radius) {
  const output = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const lastX = Math.min(width - 1, x + radius);
      let value = pixels[y * width + x];
      for (let windowX = Math.max(0, x - radius); windowX <= lastX; windowX += 1) {
        value = select(value, pixels[y * width + windowX]);
      }
      output[x * height + y] = value;
    }
  }
  return { pixels: output, width: height, height: width };
}

function filterSquare(image, select, radius) {
  return filterRowsAndTranspose(filterRowsAndTranspose(image, select, radius), select, radius);
}

export const dilateImage = (image, radius) => filterSquare(image, Math.max, radius);
export const erodeImage = (image, radius) => filterSquare(image, Math.min, radius);

/** Removes the dark features of `image` that are narrower than a square of `radius`. */
export const closeImage = (image, radius) => erodeImage(dilateImage(image, radius), radius);

/** Removes the light features of `image` that are narrower than a square of `radius`. */
export const openImage = (image, radius) => dilateImage(erodeImage(image, radius), radius);
