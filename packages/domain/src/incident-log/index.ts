import Papa from 'papaparse';

export type IncidentEvent =
  | 'issued'
  | 'updated'
  | 'closed'
  | 'notified'
  | 'asked_again'
  | 'replied_safe'
  | 'replied_help'
  | 'help_acknowledged'
  | 'help_resolved'
  | 'position_viewed';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** The library's own pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

export function formatIncidentLog(rows: string[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX });
}
