import { VEHICLE_LIMITS } from '../../../../domain/vehicles.js';
import { DOUBTFUL_EVIDENCE } from '../electField.js';
import { findMatches } from '../text/findMatches.js';
import { toDigits, toLetters, toName } from './confusables.js';
import { findLetteredValues } from './findLetteredValues.js';
import { readVin } from './readIdentifiers.js';

const COMMON_MAKES =
  `ABARTH,ALFA ROMEO,ALPINE,APRILIA,AUDI,BMW,BYD,CHEVROLET,CITROEN,CUPRA,DACIA,DUCATI,FIAT,\
FORD,HARLEY-DAVIDSON,HONDA,HYUNDAI,IVECO,JAGUAR,JEEP,KAWASAKI,KIA,KTM,KYMCO,LANCIA,LAND ROVER,LEXUS,\
MAZDA,MERCEDES-BENZ,MERCEDES,MINI,MITSUBISHI,NISSAN,OPEL,PEUGEOT,PIAGGIO,PORSCHE,RENAULT,SEAT,SKODA,\
SMART,SUBARU,SUZUKI,TESLA,TOYOTA,TRIUMPH,VAUXHALL,VOLKSWAGEN,VOLVO,YAMAHA`.split(',');
const COMMON_MAKE = new RegExp(
  `(?<![a-z<])(${COMMON_MAKES.join('|').toLowerCase()})(?![a-z<])`,
  'g',
);

// The energy codes of field P.3 in France, then the words that other countries print.
const FUEL_CODES = {
  petrol: ['ES', 'FE', 'ET', 'ESSENCE', 'PETROL', 'BENZIN'],
  diesel: ['GO', 'GAZOLE', 'DIESEL', 'HEAVY'],
  hybrid: ['EE', 'EH', 'GL', 'GH', 'FL', 'FH', 'HYBRID', 'HYBRIDE'],
  electric: ['EL', 'ELECTRIC', 'ELECTRICITY', 'ELECTRIQUE', 'ELEKTRO'],
  lpg: ['GP', 'EG', 'FG', 'GPL', 'LPG'],
  cng: ['GN', 'EN', 'FN', 'GNV', 'CNG'],
};

function toNameCandidates(values, evidence) {
  return values
    .map(({ text, score }) => ({ value: toName(text.toUpperCase()), score, evidence }))
    .filter(({ value }) => value.length >= 2 && value.length <= VEHICLE_LIMITS.maxNameLength);
}

export function readMake(lines) {
  const labelledMakes = findLetteredValues(lines, 'make').filter(({ text }) =>
    /^[a-z][a-z .&-]+$/.test(text),
  );
  const commonMakes = findMatches(lines, COMMON_MAKE);
  const confirmedMakes = labelledMakes.filter(({ text }) =>
    commonMakes.some((make) => make.text === text),
  );
  if (confirmedMakes.length > 0) return toNameCandidates(confirmedMakes, 0.97);
  // Without its label, a make can also be in the name of the leasing company that owns the vehicle.
  return [...toNameCandidates(labelledMakes, 0.7), ...toNameCandidates(commonMakes, 0.7)];
}

export function readModel(lines) {
  const labelledModels = findLetteredValues(lines, 'model');
  if (labelledModels.length > 0) return toNameCandidates(labelledModels.slice(0, 1), 0.88);

  // The French certificate prints the model on the VIN's line, before the code E.
  const vinLine = lines[readVin(lines)[0]?.lineIndex];
  const matches = findMatches(vinLine ? [vinLine] : [], /(?<=^\S{1,4} +)\w\S*( \S+)*(?= {2}e\b)/g);
  return toNameCandidates(matches, DOUBTFUL_EVIDENCE);
}

export function readFuelType(lines) {
  return findLetteredValues(lines, 'fuel').flatMap(({ text, score }) => {
    const code = toLetters(/\w+/.exec(text)[0].toUpperCase().replace('0', 'O'));
    const value = Object.keys(FUEL_CODES).find((fuelType) => FUEL_CODES[fuelType].includes(code));
    return value ? [{ value, score, evidence: 0.92 }] : [];
  });
}

export function readFiscalPower(lines) {
  const { minFiscalPower, maxFiscalPower } = VEHICLE_LIMITS;
  return findLetteredValues(lines, 'fiscalPower')
    .map(({ text, score }) => {
      const digits = text.split(' ')[0].replace(/cv$/, '');
      const evidence = /^\d\d?$/.test(digits) ? 0.88 : DOUBTFUL_EVIDENCE;
      return { value: Number(toDigits(digits.toUpperCase())), score, evidence };
    })
    .filter(
      ({ value }) => Number.isInteger(value) && value >= minFiscalPower && value <= maxFiscalPower,
    );
}
