import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFieldTimes, mergeFields } from '../../src/services/sync/fieldMerge.js';

const INITIAL_ROW = { notes: 0, vendor: 0, title: 0, fieldTimes: createFieldTimes(0) };

const valueArbitrary = fc.integer({ min: 0, max: 2 });
const fieldsArbitrary = fc.record(
  { notes: valueArbitrary, vendor: valueArbitrary, title: valueArbitrary },
  { requiredKeys: [] },
);

// Each edit has its own time; a delivery is those edits in any order, some of them twice.
const deliveryArbitrary = fc
  .array(fieldsArbitrary, { minLength: 1, maxLength: 8 })
  .chain((fieldSets) => {
    const edits = fieldSets.map((fields, index) => ({ fields, editedAtMs: index + 1 }));
    const repeatedEdits = [...edits, ...edits];
    const delivery = fc.shuffledSubarray(repeatedEdits, { minLength: repeatedEdits.length });
    return fc.record({ fieldSets: fc.constant(fieldSets), delivery });
  });

function applyEdit(row, { fields, editedAtMs }) {
  const { changes, fieldTimes } = mergeFields(row, fields, editedAtMs);
  return { ...row, ...changes, fieldTimes };
}

test('edits in any order, with replays, give the result of applying them in time order', () => {
  fc.assert(
    fc.property(deliveryArbitrary, ({ fieldSets, delivery }) => {
      const expectedRow = Object.assign(
        { ...INITIAL_ROW, fieldTimes: expect.anything() },
        ...fieldSets,
      );
      expect(delivery.reduce(applyEdit, INITIAL_ROW)).toEqual(expectedRow);
    }),
    { seed: 1, numRuns: 300 },
  );
});
