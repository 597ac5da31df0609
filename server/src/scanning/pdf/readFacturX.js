import { XMLParser } from 'fast-xml-parser';

import { isCalendarDate } from '../../../../domain/dates.js';
import { isCurrencyCode, MAX_AMOUNT_MINOR, toMinorUnits } from '../../../../domain/money.js';
import { RECORD_LIMITS } from '../../../../domain/records.js';
import { foldText } from '../../../../domain/text.js';
import { electField, omitMissingFields } from '../electField.js';
import { readPartKeysFromDescriptions } from '../invoice/readPartKeys.js';
import { SCAN_LIMITS } from '../limits.js';

const ATTACHMENT_NAME = /^(factur-x|zugferd-invoice|xrechnung)\.xml$/i;
// UNTDID 1001 codes of credit notes, whose amounts are written as positive numbers.
const CREDIT_NOTE_TYPE_CODES = ['81', '83', '261', '262', '296', '308', '381', '396'];

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (tagName) => tagName === 'IncludedSupplyChainTradeLineItem',
});

const toExactField = (value, isValid) => (isValid ? { value, confidence: 1 } : null);

function parseInvoiceElement(xml) {
  try {
    return xmlParser.parse(xml).CrossIndustryInvoice;
  } catch {
    // A malformed attachment must not fail the scan: the printed text has the same fields.
    return undefined;
  }
}

/** Returns the invoice fields in the Cross Industry Invoice `xml`; none for other text. */
export function parseFacturX(xml) {
  const invoice = parseInvoiceElement(xml);
  const header = invoice?.ExchangedDocument;
  const transaction = invoice?.SupplyChainTradeTransaction;
  const settlement = transaction?.ApplicableHeaderTradeSettlement;

  const compactDate = String(header?.IssueDateTime?.DateTimeString);
  const date = compactDate.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const currency = String(settlement?.InvoiceCurrencyCode);
  const total = parseFloat(
    settlement?.SpecifiedTradeSettlementHeaderMonetarySummation?.GrandTotalAmount,
  );
  const signedTotal = CREDIT_NOTE_TYPE_CODES.includes(header?.TypeCode) ? -Math.abs(total) : total;
  const amountMinor = toMinorUnits(signedTotal, currency);
  const sellerName = transaction?.ApplicableHeaderTradeAgreement?.SellerTradeParty?.Name;
  const vendor = typeof sellerName === 'string' ? sellerName.replace(/\s+/g, ' ') : '';
  const descriptions = (transaction?.IncludedSupplyChainTradeLineItem ?? []).map((item) =>
    foldText(String(item.SpecifiedTradeProduct?.Name)),
  );

  return omitMissingFields({
    date: toExactField(date, isCalendarDate(date)),
    amountMinor: toExactField(amountMinor, Math.abs(amountMinor) <= MAX_AMOUNT_MINOR),
    currency: toExactField(currency, isCurrencyCode(currency)),
    vendor: toExactField(vendor.slice(0, RECORD_LIMITS.maxVendorLength), vendor !== ''),
    partKeys: electField(readPartKeysFromDescriptions(descriptions)),
  });
}

/** Returns the invoice fields in the Factur-X (ZUGFeRD 2) attachment of `pdf`; none without one. */
export async function readFacturX(pdf) {
  const attachment = Object.values((await pdf.getAttachments()) ?? {}).find(
    ({ filename, content }) =>
      ATTACHMENT_NAME.test(filename) && content.length <= SCAN_LIMITS.maxXmlBytes,
  );
  return attachment ? parseFacturX(new TextDecoder().decode(attachment.content)) : {};
}
