const CONTINUATION = '\n    ';
const GROUND_ELEMENT = /^ {0,2}\d\d?\.? +(?:h[ht]l|c[ac]r) .*(?:\n {4}.*)+/gim;
const LINE_BREAK_AT_MARGIN = /(?<=^.{64})[ \t]*\n {4}/gm;

/** A GDS terminal breaks a hotel or car element after 64 columns, even inside a name or a code. */
export function joinTerminalLines(text: string): string {
  if (!text.includes(CONTINUATION)) return text;
  return text.replace(GROUND_ELEMENT, (element) => element.replace(LINE_BREAK_AT_MARGIN, ''));
}
