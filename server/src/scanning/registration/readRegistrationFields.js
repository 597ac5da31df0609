import { electField, omitMissingFields } from '../electField.js';
import { readPlate, readVin, readYear } from './readIdentifiers.js';
import { readFiscalPower, readFuelType, readMake, readModel } from './readSpecifications.js';
import { readZone } from './readZone.js';

/** Returns the fields of a registration certificate, from its lettered fields and its zone. */
export function readRegistrationFields(transcripts, today) {
  const printedVins = transcripts.flatMap(readVin).map(({ value }) => value);
  const zones = transcripts.map((lines) => readZone(lines, { printedVins, today }));
  const listZoneCandidates = (name) => zones.flatMap((zone) => zone[name] ?? []);
  const elect = (name, readPrintedField) =>
    electField([
      ...transcripts.flatMap((lines) => readPrintedField(lines)),
      ...listZoneCandidates(name),
    ]);

  // A VIN that passes the zone's check digit overrules the printed ones, which have none.
  const checkedVins = listZoneCandidates('vin').filter(({ evidence }) => evidence === 1);
  return omitMissingFields({
    plate: elect('plate', readPlate),
    make: elect('make', readMake),
    model: elect('model', readModel),
    year: elect('year', (lines) => readYear(lines, today)),
    vin: electField(checkedVins) ?? elect('vin', readVin),
    fuelType: elect('fuelType', readFuelType),
    fiscalPower: elect('fiscalPower', readFiscalPower),
  });
}
