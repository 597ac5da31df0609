/** The fields that a scan of each target can return, each as `{ value, confidence }`. */
const SCAN_FIELD_NAMES = {
  registration: ['plate', 'make', 'model', 'year', 'vin', 'fuelType', 'fiscalPower'],
  invoice: ['date', 'amountMinor', 'currency', 'vendor', 'odometer', 'quantity', 'partKeys'],
};
export const SCAN_TARGETS = Object.keys(SCAN_FIELD_NAMES);
export const SCAN_STATUSES = ['queued', 'done', 'failed'];

export const MIN_RELIABLE_CONFIDENCE = 0.6;

/** Tells whether the user has to be asked to check the scanned `field`. */
export function isDoubtfulField(field) {
  return field.confidence < MIN_RELIABLE_CONFIDENCE;
}
