import sharp from 'sharp';
import { PREVIEW_SIZES, SCAN_LIMITS } from '../limits.js';

const CLEANED_JPEG_QUALITY = 90;

// sharp writes no metadata, so the EXIF orientation has to be applied to the pixels.
const openImage = (filePath) =>
  sharp(filePath, {
    limitInputPixels: SCAN_LIMITS.maxInputPixelCount,
    failOn: 'error',
  }).autoOrient();

function renderJpeg(filePath, longSidePx) {
  return openImage(filePath)
    .resize(longSidePx, longSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/** Returns the image without the blocks that can hold a location, or null when it has none. */
async function removeMetadata(filePath) {
  const { format, exif, xmp, iptc, comments } = await openImage(filePath).metadata();
  if (!exif && !xmp && !iptc && !comments) return null;
  const image = openImage(filePath);
  return (
    format === 'jpeg' ? image.jpeg({ quality: CLEANED_JPEG_QUALITY }) : image.png()
  ).toBuffer();
}

/** Returns null when the image cannot be decoded. */
export async function prepareImage({ filePath }) {
  const thumbnailBytes = await renderJpeg(filePath, PREVIEW_SIZES.thumbnailPx).catch(() => null);
  return (
    thumbnailBytes && { cleanedBytes: await removeMetadata(filePath), thumbnailBytes, pageCount: 1 }
  );
}

export function renderImagePage({ filePath }) {
  return renderJpeg(filePath, PREVIEW_SIZES.pagePx);
}
