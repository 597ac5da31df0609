import { toMajorUnits } from '../../domain/money.js';
import { createTextPdf } from '../scans/createTextPdf.mjs';
import { generateRegistration } from '../scans/generateRegistration.mjs';
import { printDate, printNumber } from '../scans/printFormats.mjs';
import { createRandom } from '../random.mjs';
import { sharp } from '../scans/sharp.mjs';

const printEuros = (amountMinor) => `${printNumber(toMajorUnits(amountMinor, 'EUR'), 'fr-FR')} €`;

/** Returns a JPEG of a fictitious registration certificate of `vehicle`. */
export function renderRegistration(vehicle) {
  const { svg } = generateRegistration(createRandom(1), {
    ...vehicle,
    make: vehicle.make.toUpperCase(),
    model: vehicle.model.toUpperCase(),
    firstRegistrationDate: `${vehicle.year}-03-14`,
  });
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Returns the PDF invoice of the maintenance `record`. */
export function renderInvoice({ vendor, date, odometer, title, amountMinor }) {
  const netMinor = Math.round(amountMinor / 1.2);
  return createTextPdf([
    [
      vendor,
      '14 avenue de la Gare, 69004 Lyon',
      '',
      [`Date de facture : ${printDate(date, 'fr-FR')}`, `${printNumber(odometer, 'fr-FR', 0)} km`],
      '',
      [title, printEuros(netMinor)],
      '',
      ['Total HT', printEuros(netMinor)],
      ['TVA 20 %', printEuros(amountMinor - netMinor)],
      ['Total TTC', printEuros(amountMinor)],
    ],
  ]);
}

function renderInsuranceCertificate({ make, model, plate }) {
  return createTextPdf([
    [
      'Assurance Exemple',
      "Attestation d'assurance",
      '',
      ['Véhicule', `${make} ${model}`],
      ['Immatriculation', plate],
    ],
    [
      'Garanties',
      ['Responsabilité civile', 'incluse'],
      ['Bris de glace', 'inclus'],
      ['Assistance', '0 km'],
    ],
  ]);
}

export function uploadDocument(api, { bytes, ...fields }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes]), 'document');
  return api.post('/documents', form);
}

async function findLatestService(api, vehicleId) {
  const { items } = await api.get(`/vehicles/${vehicleId}/changes?since=0`);
  return items
    .map(({ data }) => data)
    .filter((entity) => entity?.kind === 'maintenance')
    .sort((a, b) => b.date.localeCompare(a.date))[0];
}

export async function seedDocuments(api, { vehicles: [vehicle] }) {
  const service = await findLatestService(api, vehicle.id);
  const documents = [
    { kind: 'registration', fileName: 'Carte grise', bytes: await renderRegistration(vehicle) },
    {
      kind: 'other',
      fileName: 'Insurance certificate.pdf',
      bytes: renderInsuranceCertificate(vehicle),
    },
    {
      kind: 'invoice',
      fileName: `${service.title}.pdf`,
      recordId: service.id,
      createdAt: service.recordedAt,
      bytes: renderInvoice(service),
    },
  ];
  const [registration] = await Promise.all(
    documents.map((document) => uploadDocument(api, { ...document, vehicleId: vehicle.id })),
  );
  await api.patch(`/vehicles/${vehicle.id}`, { registrationDocId: registration.id });
}
