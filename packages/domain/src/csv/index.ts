import Papa from 'papaparse';
import { getDecimalSeparator } from '../money';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses multi-line text and full-width operators. */
const FORMULA_PREFIX = /^[=+\-@\t\r＝＋－＠]/;
/** The locales whose list separator is a semicolon although their decimal separator is a point. */
const SEMICOLON_LANGUAGE_TAG = /^ar\b|-(CH|LI)\b/;

/** Uses the list separator that Excel expects under `languageTag`, and keeps formulas as text. */
export function formatCsv(rows: unknown[][], languageTag: string): string {
  const usesSemicolon = getDecimalSeparator(languageTag) === ',' || SEMICOLON_LANGUAGE_TAG.test(languageTag);
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(rows, { delimiter: usesSemicolon ? ';' : ',', escapeFormulae: FORMULA_PREFIX })
  );
}
