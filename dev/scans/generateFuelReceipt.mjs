import { toStoredQuantity } from '../../domain/units.js';
import { DIGITS, generateDate, printDate, printNumber } from './printFormats.mjs';
import { createSvgPage, MONOSPACE_FONTS } from './svgPage.mjs';

const PAGE_WIDTH = 620;
const ROW_HEIGHT = 38;

// `listRows` returns the body: a row is one centred text, or a left and a right text.
const FRENCH_STATION = {
  locale: 'fr-FR',
  currency: 'EUR',
  quantityUnit: 'l',
  taxRate: 0.2,
  vendors: ['RELAIS DES CÉVENNES', 'STATION DU MOULIN', 'Carburants du Val', 'GARAGE DE LA PLAINE'],
  address: ['Route de Nîmes', '30100 ALÈS', 'SIRET 999 999 998 00019'],
};
const FORMATS = [
  {
    ...FRENCH_STATION,
    listRows: (sale) => [
      ['CARTE BANCAIRE'],
      [`LE ${sale.date} A ${sale.time}`],
      [`############${sale.reference}`],
      ['MONTANT REEL', `${sale.total} EUR`],
      ['DEBIT'],
      ['Pompe', '4'],
      ['Carburant', 'SP95-E10'],
      ['Quantité', `${sale.quantity} L`],
      ['Prix unit.', `${sale.price} EUR`],
      ['TVA 20,00%', `${sale.tax} EUR`],
      ['TICKET CLIENT A CONSERVER'],
    ],
  },
  {
    ...FRENCH_STATION,
    listRows: (sale) => [
      [`Ticket ${sale.reference}`, `${sale.date} ${sale.time}`],
      ['GAZOLE', `${sale.total} €`],
      [`${sale.quantity} L x ${sale.price} €/L`, ''],
      ['TOTAL TTC', `${sale.total} €`],
      ['ESPECES', `${sale.tendered} €`],
      ['RENDU', `${sale.change} €`],
      ['Total HT', sale.net],
      ['Dont TVA 20%', sale.tax],
      ['Merci et bonne route'],
    ],
  },
  {
    ...FRENCH_STATION,
    listRows: (sale) => [
      [`Date : ${sale.date}`, sale.time],
      ['Produit', 'SP98'],
      ['Volume', sale.quantity],
      ['Prix/L', `€ ${sale.price}`],
      ['TOT TTC', `€ ${sale.total}`],
      ['TVA 20.00 %', `€ ${sale.tax}`],
      ['Net', `€ ${sale.net}`],
      ['Montant max autorisé', '150,00'],
    ],
  },
  {
    ...FRENCH_STATION,
    quantityUnit: 'kWh',
    vendors: ['BORNES DU LITTORAL', 'Recharge Express'],
    listRows: (sale) => [
      ['Reçu de recharge'],
      ['Début', `${sale.date} ${sale.time}`],
      ['Puissance', '50 kW'],
      ['Énergie', `${sale.quantity} kWh`],
      ['Tarif', `${sale.price} €/kWh`],
      ['Total', `${sale.total} €`],
    ],
  },
  {
    locale: 'en-GB',
    currency: 'GBP',
    quantityUnit: 'l',
    taxRate: 0.2,
    vendors: ['MOORSIDE SERVICE STATION', 'Bridge End Fuels'],
    address: ['London Road', 'Derby DE24 8UX', 'VAT No 123 4567 89'],
    listRows: (sale) => [
      ['Pump 6 Unleaded', `£${sale.total}`],
      [`${sale.quantity} litres @ £${sale.price}/L`, ''],
      ['BALANCE DUE', `£${sale.total}`],
      ['VISA DEBIT', `£${sale.total}`],
      ['VAT 20%', `£${sale.tax}`],
      [`${sale.date} ${sale.time} TXN ${sale.reference}`],
    ],
  },
  {
    locale: 'en-US',
    currency: 'USD',
    quantityUnit: 'usGal',
    taxRate: 0,
    vendors: ['PRAIRIE FUEL STOP', 'Sunset Gas & Go'],
    address: ['410 W Highway 50', 'Salida, CO 81201'],
    listRows: (sale) => [
      [sale.date, sale.time],
      ['PUMP# 3', 'REGULAR'],
      ['GALLONS', sale.quantity],
      ['PRICE/GAL', `$${sale.price}`],
      ['FUEL TOTAL', `$${sale.total}`],
      ['CREDIT', `$${sale.total}`],
      [`AUTH # ${sale.reference}`],
      ['THANK YOU'],
    ],
  },
];

const SALE_RANGES = {
  l: { quantities: [8, 68], prices: [1.4, 2.1], decimalCount: 2 },
  kWh: { quantities: [8, 60], prices: [0.3, 0.7], decimalCount: 2 },
  usGal: { quantities: [4, 19], prices: [2.8, 4.9], decimalCount: 3 },
};

function generateSale(random, { locale, quantityUnit, taxRate }) {
  const { quantities, prices, decimalCount } = SALE_RANGES[quantityUnit];
  const quantity = Number(random.getNumber(...quantities).toFixed(decimalCount));
  const price = Number(random.getNumber(...prices).toFixed(3));
  const amountMinor = Math.round(quantity * price * 100);
  const netMinor = Math.round(amountMinor / (1 + taxRate));
  const tenderedMinor = Math.ceil(amountMinor / 2000) * 2000;
  const date = generateDate(random);
  // French tills print either decimal separator.
  const numberLocale = random.getBoolean(0.3) ? 'en-GB' : locale;
  const printAmount = (minorUnits) => printNumber(minorUnits / 100, numberLocale);
  const printed = {
    date: printDate(date, locale, random.pickItem(['numeric', 'short'])).replaceAll(
      '/',
      random.pickItem(['/', '/', '-']),
    ),
    time: `${random.getInteger(10, 23)}:${random.getInteger(10, 59)}`,
    reference: random.getText(DIGITS, 4),
    quantity: printNumber(quantity, numberLocale, decimalCount),
    price: printNumber(price, numberLocale, 3),
    total: printAmount(amountMinor),
    net: printAmount(netMinor),
    tax: printAmount(amountMinor - netMinor),
    tendered: printAmount(tenderedMinor),
    change: printAmount(tenderedMinor - amountMinor),
  };
  return { printed, date, amountMinor, quantity: toStoredQuantity(quantity, quantityUnit) };
}

/** Returns `{ target, svg, expectedFields }` of a fictitious fuel or charging receipt. */
export function generateFuelReceipt(random) {
  const format = random.pickItem(FORMATS);
  const vendor = random.pickItem(format.vendors);
  const { printed, ...saleFields } = generateSale(random, format);
  const page = createSvgPage(PAGE_WIDTH, {
    font: random.pickItem(MONOSPACE_FONTS),
    size: random.getInteger(23, 26),
    color: random.pickItem(['#1a1a1a', '#444', '#5c5c66']),
  });

  page.drawText(vendor, PAGE_WIDTH / 2, 90, { anchor: 'middle', isBold: true, size: 32 });
  const separator = [random.pickItem(['-', '*', ' ']).repeat(32)];
  const rows = [...format.address.map((line) => [line]), separator, ...format.listRows(printed)];
  rows.forEach(([text, rightText], index) => {
    const y = 140 + index * ROW_HEIGHT;
    if (rightText === undefined)
      return page.drawText(text, PAGE_WIDTH / 2, y, { anchor: 'middle' });
    page.drawText(text, 40, y);
    return page.drawText(rightText, PAGE_WIDTH - 40, y, { anchor: 'end' });
  });

  return {
    target: 'invoice',
    svg: page.toSvg(190 + rows.length * ROW_HEIGHT, '#f6f5f0'),
    expectedFields: { ...saleFields, currency: format.currency, vendor },
  };
}
