/** Each target has one doubtful field, so that tests see the highlight. */
export const FAKE_SCAN_FIELDS = {
  registration: {
    plate: { value: 'AB-123-CD', confidence: 0.82 },
    make: { value: 'RENAULT', confidence: 0.97 },
    model: { value: 'CLIO', confidence: 0.88 },
    year: { value: 2019, confidence: 0.99 },
    vin: { value: 'VF1RJA00000000001', confidence: 0.5 },
    fuelType: { value: 'petrol', confidence: 0.92 },
    fiscalPower: { value: 5, confidence: 0.88 },
  },
  invoice: {
    date: { value: '2026-06-02', confidence: 0.96 },
    amountMinor: { value: 21_600, confidence: 0.99 },
    currency: { value: 'EUR', confidence: 0.99 },
    vendor: { value: 'Garage du Pont Neuf', confidence: 0.85 },
    odometer: { value: 59_400, confidence: 0.45 },
    partKeys: { value: ['engine_oil', 'brake_front'], confidence: 0.8 },
  },
};

/** Returns an extractor that answers at once with FAKE_SCAN_FIELDS, whatever the file. */
export function createFakeExtractor() {
  return { extractFields: async ({ target }) => FAKE_SCAN_FIELDS[target] };
}
