import { toMinorUnits } from '../../../../domain/money.js';
import { DEFAULT_PREFERENCES } from '../../../../domain/preferences.js';
import { electField, electFromTranscripts, omitMissingFields } from '../electField.js';
import { readCurrency } from './readCurrency.js';
import { readDate } from './readDate.js';
import { readOdometer } from './readOdometer.js';
import { readPartKeys } from './readPartKeys.js';
import { readQuantity } from './readQuantity.js';
import { readTotal } from './readTotal.js';
import { readVendor } from './readVendor.js';

/** Returns the fields of an invoice or a fuel receipt. A date after `today` is not its date. */
export function readInvoiceFields(transcripts, today) {
  const elect = (listCandidates) => electFromTranscripts(transcripts, listCandidates);
  const currencyField = electField(readCurrency(transcripts));
  const currency = currencyField?.value ?? null;
  const total = elect(readTotal);

  return omitMissingFields({
    date: elect((lines) => readDate(lines, { currency, today })),
    amountMinor: total && {
      ...total,
      value: toMinorUnits(total.value, currency ?? DEFAULT_PREFERENCES.currency),
    },
    currency: currencyField,
    vendor: elect(readVendor),
    odometer: elect((lines) => readOdometer(lines, currency)),
    quantity: elect((lines) => readQuantity(lines, currency)),
    partKeys: electField(readPartKeys(transcripts)),
  });
}
