import { sumBy } from '../numbers.js';
import { isDateCell } from './dateCells.js';
import { findAmbiguousSeparator, parsePlainNumber } from './numberCells.js';
import { createTable, dropTitleRows, HEADER_SEARCH_ROW_COUNT, toHeaderKey } from './tables.js';
import { MAX_TRIP_DISTANCE } from './tripOdometers.js';

// A mapping gives each field the index of its column, or -1.

export const MAPPING_FIELD_LABELS = {
  date: 'Date',
  odometer: 'Odometer',
  tripDistance: 'Distance since last fill-up',
  quantity: 'Fuel quantity',
  total: 'Total cost',
  unitPrice: 'Unit price',
  currency: 'Currency',
  fullTank: 'Full tank',
  partialFill: 'Partial fill',
  missedFill: 'Missed fill',
  fuelName: 'Fuel type',
  typeName: 'Type or category',
  title: 'Description',
  vendor: 'Station or garage',
  notes: 'Notes',
  vehicleKey: 'Vehicle',
};

const VOLUME_WORDS = '(l|lt|lit(re|er|ro)s?|litri|(us|uk)?gal(lons?)?|kwh|kg)';
const PRICE_WORDS = '(price|cost|prix|preis|precio|preco|prezzo|prijs|eur|usd|gbp)';
const BARE_PRICE_KEY = /^(price|prix|preis|precio|preco|prezzo|prijs)/;
const BARE_DISTANCE_KEY = /^(mileage|reading)(km|mi|miles)?$|^(km|kms|miles|kilomet(er|re)s)$/;
const SAMPLE_ROW_COUNT = 20;
const RATIO_KEY = /100|mpg|kml$|(per|par|pro)(km|mile)|average|moyen/;

// In order of precedence: a field takes the first free column that matches, and may appear twice.
const FIELD_PATTERNS = [
  ['date', /^(date|datum|data|fecha|dia|day|jour|when|дата)|date$/],
  ['unitPrice', new RegExp(`^${PRICE_WORDS}(per|par|au|du|pro|por|al)?${VOLUME_WORDS}`)],
  ['unitPrice', /^(unitprice|priceperunit|prixunitaire|literpreis|ppl|ppg|rate)/],
  ['odometer', /^(total)?odo|^(kmstand|kilometerstand|tacho|compteur|kilometra|quilometra|пробег)/],
  ['tripDistance', /^(trip(meter|counter|distance)?|distan[cz]\w*|teil|trajet)(km|mi|miles)?$/],
  ['tripDistance', /^(km|kms|miles)(driven|travell?ed|parcourus)$|^gefahrene?km$/],
  ['odometer', BARE_DISTANCE_KEY],
  ['tripDistance', BARE_DISTANCE_KEY],
  ['quantity', new RegExp(`^(total|fuel)?${VOLUME_WORDS}(filled|added|pumped)?$`)],
  ['quantity', /^(fuel)?(quantit|qty|volum)|^(menge|spritmenge|cantidad|fuelamount|объем)/],
  ['total', /^(total|gesamt|сумма)/],
  ['total', /^(fuel)?(cost|amount|montant|cout|kosten|betrag|import[eo]|valor|bedrag|paid|spent)/],
  ['total', new RegExp(`^${PRICE_WORDS}`)],
  ['unitPrice', new RegExp(`^${PRICE_WORDS}`)],
  ['currency', /^(currency|devise|wahrung|moneda|moeda|valuta)/],
  ['partialFill', /^(is)?parti[ae]l/],
  ['fullTank', /^(is)?(full|fill(ed)?(up|tofull)$|tankfull|plein|voll|lleno|pieno)/],
  ['missedFill', /^missed/],
  ['fuelName', /^(fuel(type|grade)?|energy(type)?|carburant|kraftstoff|combustible)$/],
  ['vehicleKey', /^(vehicle|car|vehicule|voiture|fahrzeug|vehiculo|veiculo)(name)?$/],
  ['typeName', /^(categor|kategor)/],
  ['typeName', /^(type|kind|art|tipo|nature|(record|expense|entry)type)$/],
  ['title', /^(descri|title|titre|libelle|item|service|work|beschreibung|bezeichnung|concepto)/],
  ['vendor', /station|^(vendor|garage|shop|place|location|lieu|tankstelle|merchant|brand)/],
  ['notes', /^(not[aei]|comment|remar|memo|bemerkung|observa)/],
];

function matchColumns(labels) {
  const keys = labels.map((label) => toHeaderKey(label.replace(/^\p{Sc}\s*\//u, 'price ')));
  const mapping = Object.fromEntries(Object.keys(MAPPING_FIELD_LABELS).map((field) => [field, -1]));
  const takenIndexes = new Set();
  for (const [field, pattern] of FIELD_PATTERNS) {
    if (mapping[field] !== -1) continue;
    mapping[field] = keys.findIndex(
      (key, index) => !takenIndexes.has(index) && pattern.test(key) && !RATIO_KEY.test(key),
    );
    takenIndexes.add(mapping[field]);
  }
  return mapping;
}

const countMatches = ({ cells }) =>
  Object.values(matchColumns(cells)).filter((index) => index !== -1).length;

/** Returns the table of a user's spreadsheet; its labels are empty when it has no header. */
export function findSpreadsheetTable(rows) {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const matchCounts = leadingRows.map((row) =>
    row.cells.some(isDateCell) ? 0 : countMatches(row),
  );
  const maxMatchCount = Math.max(...matchCounts);
  if (maxMatchCount >= 2) return createTable(rows.slice(matchCounts.indexOf(maxMatchCount)));

  const tableRows = dropTitleRows(rows);
  if (!tableRows[0].cells.some(isDateCell)) return createTable(tableRows);
  const columnCount = Math.max(...leadingRows.map(({ cells }) => cells.length));
  return createTable([{ cells: Array(columnCount).fill('') }, ...tableRows]);
}

const getRelativeSpread = (values) => {
  const mean = sumBy(values, (value) => value) / values.length;
  return sumBy(values, (value) => Math.abs(value - mean)) / mean;
};

/** A lone "Price" column may be either: a total grows with the quantity, and a unit price does not. */
function holdsUnitPrices({ keys, rows }, { total, unitPrice, quantity }) {
  if (unitPrice !== -1 || !BARE_PRICE_KEY.test(keys[total] ?? '')) return false;
  const fills = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => ({
      price: parsePlainNumber(cells[total]),
      volume: parsePlainNumber(cells[quantity]),
    }))
    .filter(({ price, volume }) => price > 0 && volume > 0);
  return (
    getRelativeSpread(fills.map(({ price }) => price)) <
    getRelativeSpread(fills.map(({ price, volume }) => price / volume))
  );
}

/** A lone "Miles" or "Distance" column may be either: only trips stay short, and rise and fall. */
function assignDistanceColumn({ keys, rows }, { odometer, tripDistance }) {
  const isLoneColumn =
    odometer === -1 || (tripDistance === -1 && BARE_DISTANCE_KEY.test(keys[odometer]));
  if (!isLoneColumn) return {};
  const index = Math.max(odometer, tripDistance);
  const values = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells: { [index]: cell = '' } }) =>
      // In a distance, 45.210 is a thousands group.
      findAmbiguousSeparator(cell) ? 1000 * parsePlainNumber(cell) : parsePlainNumber(cell),
    )
    .filter((value) => value > 0);
  const longCount = values.filter((value) => value > MAX_TRIP_DISTANCE).length;
  if (longCount > values.length / 2) return { odometer: index, tripDistance: -1 };
  const steps = values.slice(1).map((value, position) => value - values[position]);
  const risesAndFalls = steps.some((step) => step > 0) && steps.some((step) => step < 0);
  return risesAndFalls ? { odometer: -1, tripDistance: index } : {};
}

/** Suggests a mapping from the table's labels and, where they do not decide, from its values. */
export function suggestMapping(table) {
  const mapping = matchColumns(table.labels);
  if (mapping.date === -1) mapping.date = table.rows[0].cells.findIndex(isDateCell);
  return {
    ...mapping,
    ...(holdsUnitPrices(table, mapping) && { total: -1, unitPrice: mapping.total }),
    ...(mapping.quantity !== -1 && assignDistanceColumn(table, mapping)),
  };
}

export function isMappingComplete({ date, odometer, quantity, total }) {
  return date !== -1 && [odometer, quantity, total].some((index) => index !== -1);
}
