import { THEMES } from '../../../ui';

const { text, textSecondary, border, background, accent, warning } = THEMES.light.colors;

export const REPORT_STYLES = `
  @page { size: A4; margin: 40pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 9pt/1.4 -apple-system, Roboto, sans-serif; color: ${text}; }
  h1 { font-size: 20pt; line-height: 1.3; overflow-wrap: anywhere; }
  h2 { font-size: 13pt; margin-bottom: 10pt; }
  .overline { color: ${accent}; font-weight: 700; }
  .secondary, th { color: ${textSecondary}; }
  .warning { color: ${warning}; font-weight: 600; }
  .total { font-size: 22pt; font-weight: 700; }
  .summary { display: flex; gap: 24pt; margin: 16pt 0; padding: 14pt; border-radius: 10pt; background: ${background}; }
  .summary > div { flex: 1; }
  .subtotal { display: flex; justify-content: space-between; gap: 8pt; padding: 1pt 0; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  th, td { padding: 6pt 7pt; border-bottom: 0.5pt solid ${border}; text-align: start; vertical-align: top; }
  th, td { white-space: nowrap; }
  td.note { width: 100%; white-space: normal; overflow-wrap: anywhere; }
  .numeric { text-align: end; }
  .sum td { border-top: 1pt solid ${text}; border-bottom: 0; font-size: 11pt; font-weight: 700; }
  tr, figure { page-break-inside: avoid; }
  .receipts { page-break-before: always; padding-top: 8pt; }
  figure { display: inline-block; width: 50%; padding-bottom: 12pt; padding-inline-end: 12pt; vertical-align: top; }
  figcaption { margin-bottom: 4pt; }
  img { display: block; max-width: 100%; max-height: 320pt; }
`;
