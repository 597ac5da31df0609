import { addDays } from '../../domain/dates.js';
import { sumBy } from '../../domain/numbers.js';
import { toKm } from '../../domain/units.js';
import { INVOICE_TEXTS } from './garageInvoiceTexts.mjs';
import { generateDate, generatePlate, printDate, printNumber } from './printFormats.mjs';
import { createSvgPage, PRINT_FONTS } from './svgPage.mjs';

const [PAGE_WIDTH, PAGE_HEIGHT] = [1240, 1754];
const [LEFT, RIGHT] = [90, 1150];
const COLUMN_RIGHTS = [780, 960, RIGHT - 10];
const ROW_HEIGHT = 40;

function generateContent(random) {
  const locale = random.pickItem(['fr-FR', 'fr-FR', 'fr-FR', 'en-GB', 'en-US']);
  const texts = INVOICE_TEXTS[locale];
  const items = random
    .pickItems(texts.work, random.getInteger(2, 7))
    .map(([description, partKeys]) => ({
      description,
      partKeys,
      count: random.pickItem([1, 1, 1, 2, 4]),
      priceMinor: random.getInteger(600, 21000),
    }));
  const netMinor = sumBy(items, ({ count, priceMinor }) => count * priceMinor);
  return {
    locale,
    texts,
    items,
    netMinor,
    taxMinor: Math.round(netMinor * texts.taxRate),
    vendor: random.pickItem(texts.vendors),
    date: generateDate(random),
    odometer: random.getInteger(8000, 240_000),
  };
}

function drawHeader(page, random, { texts, vendor }) {
  const [x, anchor] = random.pickItem([
    [LEFT, 'start'],
    [LEFT, 'start'],
    [PAGE_WIDTH / 2, 'middle'],
  ]);
  const color = random.pickItem(['#1a1a1a', '#17407a', '#9a1c1c']);
  const hasBanner = random.getBoolean(0.25);
  if (hasBanner)
    page.drawBox(LEFT - 20, 80, anchor === 'start' ? 700 : RIGHT - LEFT + 40, 70, { fill: color });
  const vendorStyle = { size: random.getInteger(28, 40), isBold: true, anchor };
  page.drawText(vendor, x, 130, { ...vendorStyle, color: hasBanner ? 'white' : color });
  texts.address.forEach((line, index) => page.drawText(line, x, 175 + index * 32, { anchor }));
  const title = `${texts.title} ${random.getInteger(2000, 99_000)}`;
  page.drawText(title, RIGHT, anchor === 'start' ? 135 : 300, { size: 32, anchor: 'end' });
  [texts.customerLabel, ...texts.customer].forEach((line, index) =>
    page.drawText(line, 800, 350 + index * 32),
  );
}

function drawDetails(page, random, { locale, texts, date, odometer }) {
  const dateStyle = random.pickItem(['numeric', 'numeric', 'short', 'long', 'medium', 'iso']);
  const reading = random.getBoolean(0.5) ? odometer : printNumber(odometer, locale, 0);
  const details = [
    [random.pickItem(texts.dateLabels), printDate(date, locale, dateStyle)],
    [texts.dueLabel, printDate(addDays(date, 30), locale, dateStyle)],
    [texts.firstUseLabel, printDate(addDays(date, -random.getInteger(400, 4000)), locale)],
    [
      random.pickItem(texts.odometerLabels),
      `${reading} ${random.pickItem(['', texts.odometerUnit])}`,
    ],
  ];
  const isTable = random.getBoolean(0.35);
  random.pickItems(details, details.length).forEach(([label, value], index) => {
    if (!isTable) return page.drawText(`${label} ${value}`, LEFT, 360 + index * 36);
    const x = LEFT + index * 265;
    page.drawBox(x, 480, 265, 80, { stroke: '#777' });
    page.drawText(label.replace(/ ?:$/, ''), x + 10, 510, { isBold: true, size: 19 });
    return page.drawText(value, x + 10, 545, { size: 21 });
  });
  page.drawText(`Renault Clio ${generatePlate(random)}`, LEFT, 600);
}

/** Draws the work lines and returns the y below them. */
function drawItems(page, random, { locale, texts, items }) {
  const rows = items.map(({ description, count, priceMinor }) => [
    description,
    count,
    printNumber(priceMinor / 100, locale),
    printNumber((count * priceMinor) / 100, locale),
  ]);
  const stroke = random.pickItem(['none', '#888']);
  [texts.columns, ...rows].forEach(([description, ...values], index) => {
    const y = 670 + index * ROW_HEIGHT;
    const isBold = index === 0;
    page.drawBox(LEFT, y - 28, RIGHT - LEFT, ROW_HEIGHT, {
      stroke,
      fill: isBold ? '#ddd' : 'none',
    });
    page.drawText(description, LEFT + 10, y, { isBold });
    values.forEach((value, column) =>
      page.drawText(value, COLUMN_RIGHTS[column], y, { isBold, anchor: 'end' }),
    );
  });
  return 670 + (rows.length + 2) * ROW_HEIGHT;
}

function drawTotals(page, random, { locale, texts, netMinor, taxMinor }, top) {
  const printAmount = (amountMinor) =>
    (amountMinor / 100)
      .toLocaleString(locale, { style: 'currency', currency: texts.currency })
      .replace(/\s/g, ' ');
  const totals = [
    [random.pickItem(texts.netLabels), netMinor],
    [texts.taxLabel, taxMinor],
    [random.pickItem(texts.totalLabels), netMinor + taxMinor],
  ];
  const isTable = random.getBoolean(0.3);
  totals.forEach(([label, amountMinor], index) => {
    const isBold = index === 2;
    const x = isTable ? 690 + index * 225 : RIGHT - 10;
    const y = isTable ? top : top + index * ROW_HEIGHT;
    page.drawText(label, isTable ? x : 900, y, { isBold, anchor: 'end' });
    page.drawText(printAmount(amountMinor), x, isTable ? y + 38 : y, { isBold, anchor: 'end' });
  });
  if (random.getBoolean(0.4)) page.drawText(texts.paymentLabel, LEFT, top + 170);
}

/** Returns `{ target, svg, expectedFields }` of a fictitious garage invoice. */
export function generateGarageInvoice(random) {
  const content = generateContent(random);
  const { locale, texts, odometer } = content;
  const page = createSvgPage(PAGE_WIDTH, {
    font: random.pickItem(PRINT_FONTS),
    size: random.getInteger(21, 24),
  });
  drawHeader(page, random, content);
  drawDetails(page, random, content);
  drawTotals(page, random, content, drawItems(page, random, content));
  const nextOdometer = printNumber(odometer + 15_000, locale, 0);
  page.drawText(`${texts.nextService} ${nextOdometer} ${texts.odometerUnit}`, LEFT, 1450);
  page.drawText(texts.footer, PAGE_WIDTH / 2, 1660, { size: 17, anchor: 'middle' });

  const partKeys = content.items.flatMap((item) => item.partKeys);
  return {
    target: 'invoice',
    svg: page.toSvg(PAGE_HEIGHT),
    expectedFields: {
      date: content.date,
      amountMinor: content.netMinor + content.taxMinor,
      currency: texts.currency,
      vendor: content.vendor,
      odometer: toKm(odometer, texts.odometerUnit),
      ...(partKeys.length > 0 && { partKeys }),
    },
  };
}
