// Each function returns `(logbook) => ({ texts, recordIds })`: the fragments that an answer must
// contain and the records that it must cite. They use plain arithmetic, not the code under test.
// A `filter` holds record fields, `model`, and `from` and `to`, which are prefixes of dates.

const formatNumber = (value, decimalCount) =>
  value.toLocaleString('en', {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
const formatEuros = (amountMinor, decimalCount = 2) =>
  `€${formatNumber(amountMinor / 100, decimalCount)}`;
const formatDate = (date) =>
  new Date(date).toLocaleDateString('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });
const sumField = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
const listIds = (rows) => rows.map(({ id }) => id);

function selectRows(rows, { from = '0', to = '9', ...fields }) {
  const isMatch = (row, [field, expected]) =>
    typeof expected === 'function' ? expected(row[field]) : row[field] === expected;
  return rows.filter(
    (row) =>
      row.date >= from &&
      row.date.slice(0, to.length) <= to &&
      Object.entries(fields).every((entry) => isMatch(row, entry)),
  );
}

const fromRecords = (describe) => (filter) => (logbook) => {
  const rows = selectRows(logbook.records, filter);
  if (rows.length === 0) throw new Error(`No demo record matches ${JSON.stringify(filter)}`);
  return describe(rows);
};

const describeRecord = ({ id, date, amountMinor }) => ({
  texts: [formatDate(date), formatEuros(amountMinor)],
  recordIds: [id],
});
const describeAll = (getText) =>
  fromRecords((rows) => ({ texts: [getText(rows)], recordIds: listIds(rows) }));
const sortByAmount = (rows) => rows.toSorted((a, b) => a.amountMinor - b.amountMinor);

export const expectTotal = describeAll((rows) => formatEuros(sumField(rows, 'amountMinor')));
export const expectCount = describeAll((rows) => `${rows.length} `);
export const expectQuantity = describeAll((rows) => formatNumber(sumField(rows, 'quantity'), 1));
export const expectMeanAmount = describeAll((rows) =>
  formatEuros(sumField(rows, 'amountMinor') / rows.length),
);
export const expectUnitPrice = describeAll((rows) =>
  formatEuros(sumField(rows, 'amountMinor') / sumField(rows, 'quantity'), 3),
);
export const expectRecords = describeAll((rows) => formatDate(rows.at(-1).date));
export const expectLatest = fromRecords((rows) => describeRecord(rows.at(-1)));
export const expectEarliest = fromRecords((rows) => describeRecord(rows[0]));
export const expectLargest = fromRecords((rows) => describeRecord(sortByAmount(rows).at(-1)));
export const expectSmallest = fromRecords((rows) => describeRecord(sortByAmount(rows)[0]));

export const expectLargestQuantity = fromRecords((rows) =>
  describeRecord(rows.toSorted((a, b) => a.quantity - b.quantity).at(-1)),
);
export const expectLatestUnitPrice = fromRecords((rows) => ({
  texts: [formatEuros(rows.at(-1).amountMinor / rows.at(-1).quantity, 3)],
}));
/** For an answer that states the total among other figures, and cites other records. */
export const expectTotalOnly = (filter) => combineExpectations(expectTotal(filter));

export const expectLatestRecords = (filter, recordCount) =>
  fromRecords((rows) => ({
    texts: rows.slice(-recordCount).map(({ date }) => formatDate(date)),
    recordIds: listIds(rows.slice(-recordCount)),
  }))(filter);

export const expectMonthlyAverage = (filter, monthCount) =>
  describeAll((rows) => formatEuros(sumField(rows, 'amountMinor') / monthCount))(filter);

/** Full to full: from the full fill before the period, else its first one, to its last one. */
export const expectEconomy = (filter) => (logbook) => {
  const fills = selectRows(logbook.records, { kind: 'fuel', model: filter.model });
  const fullFills = fills.filter(({ fullTank }) => fullTank);
  const closingFills = selectRows(fullFills.slice(1), filter);
  const baseline = fullFills[fullFills.indexOf(closingFills[0]) - 1];
  const counted = fills.slice(fills.indexOf(baseline) + 1, fills.indexOf(closingFills.at(-1)) + 1);
  const distanceKm = closingFills.at(-1).odometer - baseline.odometer;
  const economy = (100 * sumField(counted, 'quantity')) / distanceKm;
  return { texts: [`${formatNumber(economy, 1)} `, '/100 km'], recordIds: listIds(closingFills) };
};

function measureDistance(logbook, model, startDate, nextDate) {
  const readings = selectRows(logbook.records, { model, odometer: (value) => value !== null });
  function interpolate(date) {
    const nextIndex = readings.findIndex(({ recordedAt }) => recordedAt > date);
    if (nextIndex === -1) return readings.at(-1).odometer;
    const [a, b] = readings.slice(nextIndex - 1);
    const elapsedMs = Date.parse(date) - Date.parse(a.recordedAt);
    const share = elapsedMs / (Date.parse(b.recordedAt) - Date.parse(a.recordedAt));
    return a.odometer + share * (b.odometer - a.odometer);
  }
  return interpolate(nextDate) - interpolate(startDate);
}

export const expectDistance = (model, startDate, nextDate) => (logbook) => ({
  texts: [`${formatNumber(measureDistance(logbook, model, startDate, nextDate), 0)} km`],
});

export const expectCostPerKm = (model, year, filter) => (logbook) => {
  const rows = selectRows(logbook.records, { ...filter, model, from: `${year}`, to: `${year}` });
  const distanceKm = measureDistance(logbook, model, `${year}-01-01`, `${year + 1}-01-01`);
  return { texts: [formatEuros(sumField(rows, 'amountMinor') / distanceKm, 3)] };
};

export const expectTripDistance = (filter) => (logbook) => ({
  texts: [`${formatNumber(sumField(selectRows(logbook.trips, filter), 'distanceKm'), 0)} km`],
});

export const expectTripCount = (filter) => (logbook) => ({
  texts: [`${selectRows(logbook.trips, filter).length} confirmed trips`],
});

export const expectLongestTrip = (filter) => (logbook) => {
  const distancesKm = selectRows(logbook.trips, filter).map(({ distanceKm }) => distanceKm);
  return { texts: [`${formatNumber(Math.max(...distancesKm), 1)} km`] };
};

export const expectDistanceSince = (model, filter) => (logbook) => {
  const { odometer } = logbook.vehicles.find((vehicle) => vehicle.model === model);
  const record = selectRows(logbook.records, { ...filter, model }).at(-1);
  return { texts: [`${formatNumber(odometer - record.odometer, 0)} km`] };
};

export const expectOdometer = (model) => (logbook) => {
  const { odometer } = logbook.vehicles.find((vehicle) => vehicle.model === model);
  return { texts: [`${formatNumber(odometer, 0)} km`] };
};

export const expectTexts =
  (...texts) =>
  () => ({ texts });

/** The answer must admit that it has none: no amount, distance or citation. */
export const expectRefusal = () => () => ({ texts: [], recordIds: [], isRefusal: true });

export const combineExpectations =
  (...expectations) =>
  (logbook) => ({ texts: expectations.flatMap((getExpected) => getExpected(logbook).texts) });
