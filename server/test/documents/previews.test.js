import sharp from 'sharp';
import { expect, test } from 'vitest';
import { PREVIEW_SIZES } from '../../src/scanning/limits.js';
import { describeError, startServerWithVehicle } from '../support/fixtures.js';
import { addDocument, downloadBytes, uploadFile } from './documentFixtures.js';

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } };
const GPS_XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 48,51.5N</x:xmpmeta>';

const createImage = () =>
  sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } });

async function getDownloadedMetadata(client, path) {
  return sharp(await downloadBytes(client, path)).metadata();
}

test.each(['jpeg', 'png'])('a %s photo is stored without its location', async (format) => {
  const { owner } = await startServerWithVehicle();
  const bytes = await createImage().withExif(GPS_EXIF).withXmp(GPS_XMP).toFormat(format).toBuffer();
  const { id } = await addDocument(owner, { bytes });
  const {
    exif,
    xmp,
    format: storedFormat,
  } = await getDownloadedMetadata(owner, `/documents/${id}`);
  expect({ exif, xmp, storedFormat }).toEqual({ storedFormat: format });
});

test('a photo stays upright without its EXIF orientation', async () => {
  const { owner } = await startServerWithVehicle();
  const bytes = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { id } = await addDocument(owner, { bytes });
  const metadata = await getDownloadedMetadata(owner, `/documents/${id}`);
  expect(metadata).toMatchObject({ width: 600, height: 800 });
});

test('an image without metadata keeps its bytes', async () => {
  const { owner } = await startServerWithVehicle();
  const bytes = await createImage().jpeg().toBuffer();
  const { id } = await addDocument(owner, { bytes });
  expect(await downloadBytes(owner, `/documents/${id}`)).toEqual(bytes);
});

test('a truncated image is refused', async () => {
  const { owner } = await startServerWithVehicle();
  const bytes = (await createImage().jpeg().toBuffer()).subarray(0, 400);
  expect(await uploadFile(owner, { bytes })).toMatchObject(describeError(415, 'unreadable_file'));
});

test('a PDF has a thumbnail and one image a page', async () => {
  const { owner } = await startServerWithVehicle();
  const { id, pageCount } = await addDocument(owner);
  const thumbnail = await getDownloadedMetadata(owner, `/documents/${id}/thumbnail`);
  const lastPage = await getDownloadedMetadata(owner, `/documents/${id}/pages/2`);

  expect(pageCount).toBe(2);
  expect([thumbnail.height, lastPage.height]).toEqual([
    PREVIEW_SIZES.thumbnailPx,
    PREVIEW_SIZES.pagePx,
  ]);
  expect((await owner.get(`/documents/${id}/pages/3`)).status).toBe(404);
});

test('a PDF that cannot be opened is stored without a preview', async () => {
  const { owner } = await startServerWithVehicle();
  const { id, pageCount } = await addDocument(owner, { bytes: Buffer.from('%PDF-1.7 damaged') });
  expect(pageCount).toBeNull();
  expect((await owner.get(`/documents/${id}/thumbnail`)).status).toBe(404);
});
