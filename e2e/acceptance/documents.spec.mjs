import {
  renderInvoice,
  renderRegistration,
  uploadDocument,
} from '../../dev/demo/seedDocuments.mjs';
import { createTextPdf } from '../../dev/scans/createTextPdf.mjs';
import { generateRegistration } from '../../dev/scans/generateRegistration.mjs';
import { photographPage } from '../../dev/scans/photographPage.mjs';
import { createRandom } from '../../dev/random.mjs';
import { chooseFile, getPageImage } from '../support/documents.mjs';
import { createVehicle, expect, test } from '../support/fixtures.mjs';

const OCR_TIMEOUT_MS = 90_000;

const INVOICE = {
  name: 'révision.pdf',
  buffer: renderInvoice({
    vendor: 'Garage du Port',
    date: '2026-03-02',
    odometer: 49_400,
    title: 'Plaquettes de frein avant',
    amountMinor: 21_600,
  }),
};

async function listServerEntities(api, vehicle, resourceName) {
  const { items } = await api.get(`/vehicles/${vehicle.id}/changes?since=0`);
  return items.filter(({ resource }) => resource === resourceName).map(({ data }) => data);
}

async function openMaintenanceEditor({ server, openPhone }) {
  const api = await server.signIn();
  const vehicle = await createVehicle(api);
  const phone = await openPhone(api);
  await phone.openVehicle('Renault Clio');
  await phone.press('Add record');
  await phone.press(/^Maintenance/);
  return { api, vehicle, phone };
}

test('a photographed registration prefills Review, and Save keeps the edited plate and the document', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const random = createRandom(4);
  const { svg, expectedFields } = generateRegistration(random);
  const api = await server.signIn();
  const phone = await openPhone(api);

  await phone.press('Add vehicle');
  await phone.press('Scan registration');
  await chooseFile(phone, 'Take a photo', {
    name: 'photo.jpg',
    buffer: await photographPage(random, svg),
  });

  await expect(phone.getField('Make')).toHaveValue('Alfa Romeo', {
    timeout: OCR_TIMEOUT_MS,
  });
  await expect(phone.getField('Plate')).toHaveValue(expectedFields.plate);
  expect((await api.get('/vehicles')).items).toEqual([]);

  await phone.fill({ Plate: 'ZZ-999-ZZ', Odometer: '50000' });
  await phone.press('Save');
  await phone.openVehicle('Alfa Romeo');
  await phone.expectText('ZZ-999-ZZ');
  await phone.press('Registration document');
  await expect(getPageImage(phone, 1)).toBeVisible();
});

test('a scanned invoice is saved as a record with its attachment', async ({
  server,
  openPhone,
}) => {
  const { api, vehicle, phone } = await openMaintenanceEditor({ server, openPhone });
  await phone.press('Scan invoice');
  await chooseFile(phone, 'Choose a file', INVOICE);
  await expect(phone.getByText('6 details found')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
  await phone.press('Save');

  await expect
    .poll(() => listServerEntities(api, vehicle, 'document'))
    .toMatchObject([{ fileName: 'révision.pdf', recordId: expect.any(String) }]);
  expect(await listServerEntities(api, vehicle, 'record')).toMatchObject([
    { date: '2026-03-02', amountMinor: 21_600, odometer: 49_400, partIds: ['brake_front'] },
  ]);
});

test.describe('with an extractor that fails', () => {
  test.use({ serverOverrides: { extractor: { extractFields: async () => ({}) } } });

  test('the form opens empty with the file attached', async ({ server, openPhone }) => {
    const { phone } = await openMaintenanceEditor({ server, openPhone });
    await phone.press('Scan invoice');
    await chooseFile(phone, 'Choose a file', INVOICE);
    await phone.expectText('We couldn’t read this one');
    await phone.expectText('révision.pdf');
    await expect(phone.getField('Odometer')).toHaveValue('');
  });
});

test('a document added offline survives a restart and uploads on reconnect', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn();
  const vehicle = await createVehicle(api);
  const phone = await openPhone(api);
  await phone.setOnline(false);
  await phone.openVehicle('Renault Clio', 'Documents');
  await phone.press('Add a document');
  await chooseFile(phone, 'Choose a file', {
    name: 'policy.pdf',
    buffer: createTextPdf([['One'], ['Two']]),
  });
  await phone.press('Save');
  await phone.expectText('Waiting to upload');

  await phone.restart();
  await phone.openVehicle('Renault Clio', 'Documents');
  await phone.setOnline(true);

  await expect.poll(() => listServerEntities(api, vehicle, 'document')).toHaveLength(1);
  await phone.press(/policy\.pdf/);
  await phone.press('Next page');
  await expect(getPageImage(phone, 2)).toBeVisible();
});

test('a registration from another phone opens offline without having been viewed', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn();
  const vehicle = await createVehicle(api, {
    plate: 'AB-123-CD',
    vin: 'VF1RJA00000000001',
    year: 2019,
  });
  await uploadDocument(api, {
    vehicleId: vehicle.id,
    kind: 'registration',
    bytes: await renderRegistration(vehicle),
  });
  const phone = await openPhone(api);
  const countStoredFiles = async () => {
    const { adapters, storageKey } = await globalThis.kilomark.getAccount();
    return (await adapters.documentStore.listNames(storageKey)).length;
  };
  await expect.poll(() => phone.page.evaluate(countStoredFiles)).toBe(2);

  await phone.setOnline(false);
  await phone.restart();
  await phone.openVehicle('Renault Clio');
  await phone.press('Registration document');

  await expect(getPageImage(phone, 1)).toBeVisible();
});
