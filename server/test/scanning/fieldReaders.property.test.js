import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyTextEdits, textEditsArbitrary } from '../../../dev/testing/textEdits.js';
import { isCalendarDate } from '../../../domain/dates.js';
import { isCurrencyCode, MAX_AMOUNT_MINOR } from '../../../domain/money.js';
import { isPartKey } from '../../../domain/parts/catalog.js';
import { RECORD_LIMITS } from '../../../domain/records.js';
import { FUEL_TYPES, VEHICLE_LIMITS } from '../../../domain/vehicles.js';
import { readInvoiceFields } from '../../src/scanning/invoice/readInvoiceFields.js';
import { parseFacturX } from '../../src/scanning/pdf/readFacturX.js';
import { readRegistrationFields } from '../../src/scanning/registration/readRegistrationFields.js';
import { createFacturX } from './facturXml.js';
import { TODAY, toTranscript } from './transcripts.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const INVOICE_TEXT = `Garage du Port SARL - 4 rue Haute
Date 12/03/24  Km : 59 100
Gazole  41,75 L x 1,799 €/L  75,11
Plaquettes avant  HT 62,59  TVA 20 %  12,52
Total TTC  75,11 €  Espèces 80,00  Rendu 4,89`;
const REGISTRATION_TEXT = `A. FP-417-LP   B 26/04/2011
D.1 YAMAHA   D.3 TRACER
E. JYAMTMC53RY937596   P.3 ES   P.6 7
CRFRAFP417LP8JYAMTMC53RY93759681104260VP<<<<
CI<<YAMAHA<<<<<<<<TRACER<<<<<<<2011AS7532142`;
const CAPTIONED_TEXT = `D.1 Marque       D.3 Modèle
TESLA            MODEL 3
P.3 Énergie      P.6 Puissance fiscale
EL               9`;

const isBetween = (min, max) => (value) => value >= min && value <= max;
const isText = (maxLength) => (value) => value.trim() !== '' && value.length <= maxLength;

const VALIDATORS = {
  date: isCalendarDate,
  amountMinor: (value) => Number.isInteger(value) && Math.abs(value) <= MAX_AMOUNT_MINOR,
  currency: isCurrencyCode,
  vendor: isText(RECORD_LIMITS.maxVendorLength),
  odometer: isBetween(0, RECORD_LIMITS.maxOdometerKm),
  quantity: isBetween(0, RECORD_LIMITS.maxQuantity),
  partKeys: (keys) => keys.every(isPartKey),
  plate: isText(VEHICLE_LIMITS.maxPlateLength),
  make: isText(VEHICLE_LIMITS.maxNameLength),
  model: isText(VEHICLE_LIMITS.maxNameLength),
  year: isBetween(VEHICLE_LIMITS.minYear, VEHICLE_LIMITS.maxYear),
  vin: (value) => value.length === 17,
  fuelType: (value) => FUEL_TYPES.includes(value),
  fiscalPower: isBetween(VEHICLE_LIMITS.minFiscalPower, VEHICLE_LIMITS.maxFiscalPower),
};

function listInvalidFields(fields) {
  return Object.entries(fields).filter(
    ([name, { value, confidence }]) => !VALIDATORS[name](value) || !isBetween(0, 1)(confidence),
  );
}

const readInvoice = (text) => readInvoiceFields([toTranscript(text, 0.9)], TODAY);
const readRegistration = (text) => readRegistrationFields([toTranscript(text, 0.9)], TODAY);

test.each([
  ['invoice', INVOICE_TEXT, readInvoice],
  ['registration', REGISTRATION_TEXT, readRegistration],
  ['captioned registration', CAPTIONED_TEXT, readRegistration],
  ['Factur-X attachment', createFacturX(380), parseFacturX],
])('a damaged %s gives only valid fields', (_name, text, readFields) => {
  const property = fc.property(textEditsArbitrary, (edits) => {
    expect(listInvalidFields(readFields(applyTextEdits(text, edits)))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
