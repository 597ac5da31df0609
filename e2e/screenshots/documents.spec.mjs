import { generateFuelReceipt } from '../../dev/scans/generateFuelReceipt.mjs';
import { generateGarageInvoice } from '../../dev/scans/generateGarageInvoice.mjs';
import { generateRegistration } from '../../dev/scans/generateRegistration.mjs';
import { createRandom } from '../../dev/random.mjs';
import { sharp } from '../../dev/scans/sharp.mjs';
import { createFakeExtractor } from '../../dev/server/fakeExtractor.mjs';
import { chooseFile, getPageImage } from '../support/documents.mjs';
import { createVehicle, test } from '../support/fixtures.mjs';

test.use({ serverOverrides: { extractor: createFakeExtractor() } });

async function renderPhoto(generateDocument) {
  const { svg } = generateDocument(createRandom(3));
  return { name: 'photo.jpg', buffer: await sharp(Buffer.from(svg)).jpeg().toBuffer() };
}

test('documents: tab, viewer and editor', async ({ server, openPhone }) => {
  const phone = await openPhone((await server.seedDemo()).api);
  await phone.openVehicle('Renault Clio');
  await phone.scroll();
  await phone.capture('documents-overview');
  await phone.press('Registration document');
  await getPageImage(phone, 1).waitFor();
  await phone.capture('documents-viewer');
  await getPageImage(phone, 1).dblclick({ position: { x: 60, y: 160 } });
  await phone.capture('documents-viewer-zoomed');
  await phone.press('Back');

  await phone.press('Documents', 'tab');
  await phone.press(/Front brake pads/);
  await getPageImage(phone, 1).waitFor();
  await phone.press('Document menu');
  await phone.capture('documents-viewer-menu');
  await phone.press('Edit name and type');
  await phone.capture('documents-editor');
  await phone.press('Close');
  await phone.press(/^Front brake pads/);
  await phone.capture('documents-record');
  await phone.press('Back');
  await phone.press('Back');

  await phone.setOnline(false);
  await phone.press('Add a document');
  await phone.capture('documents-sources');
  await chooseFile(phone, 'Take a photo', await renderPhoto(generateFuelReceipt));
  await phone.press('Save');
  await phone.capture('documents-tab');
  await phone.press(/Waiting to upload/);
  await phone.capture('documents-viewer-pending');
  await phone.press('Back');
  await phone.press(/Insurance certificate/);
  await phone.capture('documents-viewer-offline');
  await phone.setOnline(true);
  await getPageImage(phone, 1).waitFor();
  await phone.capture('documents-viewer-pdf');
});

test('documents: scanning a registration', async ({ server, openPhone }) => {
  const api = await server.signIn();
  await createVehicle(api);
  const phone = await openPhone(api);
  await phone.openVehicle('Renault Clio', 'Documents');
  await phone.capture('documents-empty');
  await phone.press('Overview', 'tab');
  await phone.press(/^Add the registration/);
  await phone.capture('scan-start');

  await phone.page.evaluate(() =>
    globalThis.kilomark.adapters.imagePicker.store.setState({ isCameraAllowed: false }),
  );
  await phone.press('Take a photo');
  await phone.capture('scan-camera-denied');
  await phone.press('Not now');
  await phone.page.evaluate(() =>
    globalThis.kilomark.adapters.imagePicker.store.setState({ interruptedPhoto: { uri: 'photo' } }),
  );
  await phone.press('Choose a photo');
  await phone.capture('scan-recovered-photo');
  await chooseFile(phone, 'Add another', { name: 'notes.txt', buffer: Buffer.from('Notes') });
  await phone.capture('scan-refused-file');
  await phone.expectNoText('isn’t a JPEG');
  await phone.setOnline(false);
  await phone.capture('scan-offline');
  await phone.setOnline(true);

  const { extractor } = server.context;
  const scanRequest = new Promise((resolveRequest) => {
    server.context.extractor = {
      extractFields: (request) =>
        new Promise((resolve) => resolveRequest(() => resolve(extractor.extractFields(request)))),
    };
  });
  await chooseFile(phone, 'Choose a photo', await renderPhoto(generateRegistration));
  const finishScan = await scanRequest;
  await phone.capture('scan-reading');
  finishScan();
  await phone.expectText('Review');
  await phone.capture('scan-review-vehicle');

  await phone.scroll();
  await phone.press('Add photo');
  await chooseFile(phone, 'Choose a photo', await renderPhoto(generateFuelReceipt));
  await phone.scroll();
  await phone.capture('documents-vehicle-photo');
});

test('documents: scanning an invoice', async ({ server, openPhone }) => {
  const api = await server.signIn();
  await createVehicle(api);
  const phone = await openPhone(api);
  const photo = await renderPhoto(generateGarageInvoice);
  await phone.openVehicle('Renault Clio');
  await phone.press('Add record');
  await phone.press(/^Maintenance/);
  server.context.extractor = { extractFields: async () => ({}) };
  await phone.press('Scan invoice');
  await phone.page.route('**/documents', (route) => route.abort(), { times: 1 });
  await chooseFile(phone, 'Take a photo', photo);
  await phone.capture('scan-interrupted');
  await phone.press('Try again');
  await phone.expectText('We couldn’t read this one');
  await phone.capture('scan-failed');

  server.context.extractor = createFakeExtractor();
  await phone.press('Scan invoice');
  await chooseFile(phone, 'Take a photo', photo);
  await phone.expectText(/details found/);
  await phone.capture('scan-review-record');
  await phone.scroll();
  await phone.capture('documents-attachments');
});

test('documents: a file and an expense of a removed member', async ({ server, openPhone }) => {
  const owner = await server.signIn();
  const { id: vehicleId } = await createVehicle(owner);
  const invitation = { invitedEmail: 'relative@example.com', role: 'editor' };
  const member = await owner.post(`/vehicles/${vehicleId}/share`, invitation);
  const phone = await openPhone(await server.signIn({ email: invitation.invitedEmail }));
  await phone.setOnline(false);
  await phone.press(/expense/i);
  await phone.fill({ Amount: '23.78' });
  await phone.press('Save');
  await phone.openVehicle('Renault Clio', 'Documents');
  await phone.press('Add a document');
  await chooseFile(phone, 'Take a photo', await renderPhoto(generateFuelReceipt));
  await phone.press('Save');
  await phone.expectText('Waiting to upload');

  await owner.delete(`/vehicles/${vehicleId}/members/${member.id}`);
  await phone.setOnline(true);
  await phone.press('Open the Garage');
  await phone.press('Review');
  await phone.expectText('New document');
  await phone.capture('not-saved');
  await phone.press('Discard all');
  await phone.capture('not-saved-discard');
  await phone.press('Discard');
  await phone.expectText('Nothing left to review');
  await phone.capture('not-saved-empty');
});

test('documents: a slow upload, and one past the storage limit', async ({ server, openPhone }) => {
  server.context.accountStorageBytes = 1;
  const api = await server.signIn();
  await createVehicle(api);
  const phone = await openPhone(api);
  await phone.openVehicle('Renault Clio', 'Documents');
  const releaseUploads = await phone.holdRequests('**/documents');
  await phone.press('Add a document');
  await chooseFile(phone, 'Take a photo', await renderPhoto(generateFuelReceipt));
  await phone.press('Save');
  await phone.expectText('Uploading');
  await phone.capture('documents-uploading');

  await phone.press('Overview', 'tab');
  await phone.press(/^Add the registration/);
  await chooseFile(phone, 'Take a photo', await renderPhoto(generateRegistration));
  await phone.capture('scan-uploading', { isLoading: true });
  await phone.press('Close');

  await releaseUploads();
  await phone.press('Documents', 'tab');
  await phone.press(/Upload failed/);
  await phone.capture('documents-upload-failed');
});
