import { createRecordFormValues, readPartialRecord } from './recordForm';

const FORM_FIELDS_BY_SCANNED_FIELD = {
  amountMinor: ['amount', 'isRefund', 'unitPrice', 'entryOrder'],
  quantity: ['quantity', 'unitPrice', 'entryOrder'],
};

/** Returns the kind whose form shows everything that the scan found, or null when any does. */
export function getScannedKind({ values }) {
  if (values.quantity) return 'fuel';
  return values.partIds ? 'maintenance' : null;
}

/** Returns the form changes for a scan: the fields that it found, and its file as an attachment. */
export function getScannedFormValues({ file, values }, formValues, context) {
  // Read as a fill, the record keeps the energy type that sets the unit of a scanned quantity.
  const typedRecord = readPartialRecord({ ...formValues, kind: 'fuel' }, null, context);
  const record = { ...typedRecord, currency: formValues.currency, ...values };
  const scannedValues = createRecordFormValues(record, context);
  const names = Object.keys(values).flatMap((name) => FORM_FIELDS_BY_SCANNED_FIELD[name] ?? name);
  const changes = Object.fromEntries(names.map((name) => [name, scannedValues[name]]));
  return { ...changes, files: [...formValues.files, file] };
}
