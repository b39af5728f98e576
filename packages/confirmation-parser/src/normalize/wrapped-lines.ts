const FUNCTION_WORDS =
  'at|on|in|to|from|the|your|you|is|and|for|of|with|will|has|have|been|am|um|von|nach|im|ihr|ihre|und|der|die|le|la|les|du|au|à|de|et|votre|el|en|su|y|las|il|alle|da|per|di|para|às|em|van|naar|om|op|uw|het|från|till|den|kl|och|z|do|o|w|в|из|на|с';
const FUNCTION_WORD = new RegExp(` (?:${FUNCTION_WORDS})(?= |$)`, 'gi');
const OPEN_ENDING = new RegExp(String.raw`(?:,| (?:${FUNCTION_WORDS}|\d\d?(?:st|nd|rd|th)?|[a-z]{2}))$`, 'i');
const CONTINUATION = new RegExp(
  String.raw`^(?:\d|[ap]\.?m\b|(?!your |the |you |ihre? |votre |su |uw )(?:${FUNCTION_WORDS}) )`,
  'i',
);
/** The "AM" of a time is no German preposition. */
const ROW_OR_CLOSED_ENDING = /\t|[.:!?]$|\d am.*\d am$/i;
const LABEL_OR_ROW = /^\D{1,25}:|\t|^\d\d?\) /;
const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 80;
const MIN_FUNCTION_WORD_COUNT = 2;

/** True if a mail program seems to have broken a sentence between `line` and `nextLine`. */
function isWrapped(line: string, nextLine: string): boolean {
  if (line.length < MIN_WRAP_WIDTH || line.length > MAX_WRAP_WIDTH || ROW_OR_CLOSED_ENDING.test(line))
    return false;
  if (LABEL_OR_ROW.test(nextLine) || !(OPEN_ENDING.test(line) || CONTINUATION.test(nextLine))) return false;
  return (line.match(FUNCTION_WORD)?.length ?? 0) >= MIN_FUNCTION_WORD_COUNT;
}

/** Joins `lines` into one text, in which a wrapped sentence is one line again. */
export function joinWrappedLines(lines: string[]): string {
  const joinedLines: string[] = [];
  let previousLine = '';
  for (const line of lines) {
    joinedLines.push(isWrapped(previousLine, line) ? `${joinedLines.pop()} ${line}` : line);
    previousLine = line;
  }
  return joinedLines.join('\n');
}
