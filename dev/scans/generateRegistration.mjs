import { addDays } from '../../domain/dates.js';
import { computeCheckDigit } from '../../server/src/scanning/registration/checkDigits.js';
import { DIGITS, generatePlate, printDate } from './printFormats.mjs';
import { createSvgPage, MONOSPACE_FONTS, PRINT_FONTS } from './svgPage.mjs';

const [PAGE_WIDTH, PAGE_HEIGHT] = [1000, 1500];
const VIN_CHARACTERS = 'ABCDEFGHJKLMNPRSTUVWXYZ0123456789';
const FUEL_CODES = { petrol: 'ES', diesel: 'GO', electric: 'EL', hybrid: 'EH', lpg: 'EG' };
const MODELS = [
  ['RENAULT', 'VF1', 'CLIO', 'petrol'],
  ['RENAULT', 'VF1', 'ZOE', 'electric'],
  ['PEUGEOT', 'VF3', '308', 'diesel'],
  ['CITROEN', 'VF7', 'C3 AIRCROSS', 'petrol'],
  ['DACIA', 'UU1', 'SANDERO', 'lpg'],
  ['TOYOTA', 'VNK', 'YARIS', 'hybrid'],
  ['VOLKSWAGEN', 'WVW', 'GOLF', 'diesel'],
  ['FORD', 'WF0', 'TRANSIT', 'diesel'],
  ['YAMAHA', 'JYA', 'MT-07', 'petrol'],
  ['ALFA ROMEO', 'ZAR', 'GIULIETTA', 'petrol'],
];

function generateVehicle(random) {
  const [make, vinPrefix, model, fuelType] = random.pickItem(MODELS);
  return {
    make,
    model,
    fuelType,
    plate: generatePlate(random),
    vin: vinPrefix + random.getText(VIN_CHARACTERS, 8) + random.getText(DIGITS, 6),
    fiscalPower: random.getInteger(3, 12),
    firstRegistrationDate: addDays('2009-06-01', random.getInteger(0, 5500)),
  };
}

function listZoneLines({ plate, vin, firstRegistrationDate, make, model }, formNumber) {
  const appendCheckDigit = (text) => text + computeCheckDigit(text);
  const pad = (text, length) => text.replace(/\W/g, '<').padEnd(length, '<');
  const checkedFields = [plate, vin, firstRegistrationDate.slice(2)]
    .map((text) => appendCheckDigit(text.replaceAll('-', '')))
    .join('');
  const checkedForm = appendCheckDigit(formNumber);
  const compositeDigit = computeCheckDigit(checkedFields + checkedForm);
  return [
    `CRFRA${checkedFields}VP<<<<`,
    `CI<<${pad(make, 14)}${pad(model, 13)}${checkedForm}${compositeDigit}`,
  ];
}

/** A row is a list of `[x, code, value]`, in the order of the French certificate. */
function listFieldRows(random, vehicle) {
  const issueDate = addDays(vehicle.firstRegistrationDate, random.getInteger(0, 900));
  const spread = (...fields) => fields.map((field, index) => [50 + index * 230, ...field]);
  return [
    [
      [50, 'A.', vehicle.plate],
      [480, 'B', printDate(vehicle.firstRegistrationDate, 'fr-FR')],
    ],
    spread(['C.1', 'SOCIETE EXEMPLE']),
    spread(['C.4a', 'EST LE PROPRIETAIRE DU VEHICULE']),
    spread(['C.3', '8 RUE DES LILAS 69003 LYON']),
    spread(['D.1', vehicle.make]),
    spread(['D.2', random.getText(VIN_CHARACTERS, 8)]),
    [[480, 'D.2.1', `M10${random.getText(VIN_CHARACTERS, 12)}`]],
    [
      [50, 'D.3', vehicle.model],
      [480, 'E.', vehicle.vin],
    ],
    spread(['F.1', 1650], ['F.2', 1650], ['F.3', 2550]),
    spread(['J', 'M1'], ['J.1', 'VP'], ['J.2', 'AB'], ['J.3', 'CI']),
    spread(
      ['P.1', random.getInteger(900, 2000)],
      ['P.2', random.getInteger(50, 130)],
      ['P.3', FUEL_CODES[vehicle.fuelType]],
      ['P.6', vehicle.fiscalPower],
    ),
    spread(['S.1', 5], ['U.1', 78], ['U.2', 3750], ['V.7', 118]),
    spread(['X.1', `VISITE AVANT LE ${printDate(addDays(issueDate, 1460), 'fr-FR')}`]),
    spread(['I', printDate(issueDate, 'fr-FR')]),
  ];
}

function drawSecurityPattern(page, random) {
  page.drawBox(330, 0, 340, 1340, { fill: '#f3d9b8' });
  const amplitude = random.getInteger(20, 70);
  for (let y = 0; y < 1300; y += 12) {
    page.drawCurve(`M0 ${y} Q250 ${y - amplitude} 500 ${y} T1000 ${y}`, '#d2cdb8');
  }
  page.drawBox(0, 1340, PAGE_WIDTH, 160, { fill: '#fbfbf8' });
}

/** Returns `{ target, svg, expectedFields }` of a fictitious French registration certificate. */
export function generateRegistration(random, vehicle = generateVehicle(random)) {
  const page = createSvgPage(PAGE_WIDTH, { font: random.pickItem(MONOSPACE_FONTS), size: 26 });
  const labelStyle = { font: PRINT_FONTS[0], size: 21, isBold: true, isItalic: true };
  const headingStyle = { font: PRINT_FONTS[0], size: 32, isBold: true };
  drawSecurityPattern(page, random);
  page.drawText("Certificat d'immatriculation", 50, 80, headingStyle);
  page.drawText('N° Immatriculation', 50, 135, { font: PRINT_FONTS[0], size: 19 });
  page.drawText('Date de 1re immatriculation', 480, 135, { font: PRINT_FONTS[0], size: 19 });
  listFieldRows(random, vehicle).forEach((fields, index) => {
    for (const [x, code, value] of fields) {
      page.drawText(code, x, 180 + index * 62, labelStyle);
      page.drawText(value, x + 72, 180 + index * 62, { spacing: 1.5 });
    }
  });

  // The detachable coupon carries the machine-readable zone, and is missing from some photos.
  const hasCoupon = random.getBoolean(0.7);
  const formNumber = `${vehicle.firstRegistrationDate.slice(0, 4)}AS${random.getText(DIGITS, 5)}`;
  [vehicle.plate, formNumber, vehicle.vin, vehicle.make].forEach((text, index) =>
    page.drawText(text, 50, 1160 + index * 42),
  );
  listZoneLines(vehicle, formNumber).forEach((text, index) =>
    page.drawText(text, 45, 1400 + index * 54, { size: 30, spacing: 2.5 }),
  );

  const { firstRegistrationDate, ...fields } = vehicle;
  return {
    target: 'registration',
    svg: page.toSvg(hasCoupon ? PAGE_HEIGHT : 1080, '#e6e4d5'),
    expectedFields: { ...fields, year: Number(firstRegistrationDate.slice(0, 4)) },
  };
}
