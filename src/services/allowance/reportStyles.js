import { colors, tones } from '../../constants/theme';
import { html } from './html';

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 42 };

// prettier-ignore
export const REPORT_STYLES = html`<style>
  @page {
    size: ${PAGE.width}pt ${PAGE.height}pt;
    margin: ${PAGE.margin}pt;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: ${colors.textSecondary};
    }
  }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 0;
    font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${colors.text};
    font-variant-numeric: tabular-nums;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    padding-bottom: 8pt;
    border-bottom: 2pt solid ${colors.primary};
  }
  h1 { margin: 0; font-size: 18pt; }
  h2 { margin: 24pt 0 6pt; font-size: 11.5pt; break-after: avoid; }
  p { margin: 6pt 0 0; }
  small { font-size: 8pt; font-weight: 400; color: ${colors.textSecondary}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td {
    padding: 4pt 6pt;
    border-bottom: 0.5pt solid ${colors.borderStrong};
    text-align: left;
    vertical-align: top;
    overflow-wrap: anywhere;
  }
  th { font-weight: 600; }
  thead th { background: ${colors.screen}; }
  tr, .signature { break-inside: avoid; }
  .year { font-size: 24pt; font-weight: 700; line-height: 1.1; }
  .number { text-align: right; white-space: nowrap; }
  .details th { width: 45%; font-weight: 400; }
  .details td, .applied, .total td { font-weight: 700; }
  .applied { background: ${colors.primaryTint}; }
  .total th, .total td { padding: 7pt 6pt; border-top: 1.2pt solid ${colors.text}; font-size: 12pt; font-weight: 700; }
  .scale { margin: 6pt 0; }
  .scale th, .scale td { text-align: center; }
  .trips { font-size: 9pt; break-before: page; }
  .caption td { padding: 0 0 6pt; border: 0; text-align: right; vertical-align: baseline; }
  .caption h2 { margin: 0; text-align: left; }
  .notice { margin-top: 10pt; padding: 6pt 8pt; border-left: 3pt solid ${tones.warning.solid}; background: ${tones.warning.tint}; }
  .notice small { color: ${colors.textSecondaryOnGrey}; }
  .signature { margin-top: 28pt; }
  .signature div { display: flex; gap: 24pt; margin: 10pt 0; }
  .signature span { flex: 1; height: 64pt; border-bottom: 0.5pt solid ${colors.text}; }
</style>`;
