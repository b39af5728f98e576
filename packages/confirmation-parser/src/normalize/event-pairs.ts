import type { KeywordKind } from '../tag/keyword-kinds';
import { getKeywordIndex } from '../tag/vocabulary';
import { findPhrasesInText } from '../text/phrases';
import type { Block } from './block';

const LABELLED_SUMMARY = /^([^:\n]{1,40}?)(?::| [-–]) (.+)/;

/** "Hotel Adler" for the summary "Check-in: Hotel Adler", if its label has one of `kinds`. */
function findSubject({ text }: Block, ...kinds: KeywordKind[]): string | undefined {
  const [, label = '', subject] = LABELLED_SUMMARY.exec(text) ?? [];
  const entries = findPhrasesInText(label, getKeywordIndex()).flatMap(({ values }) => values);
  return entries.some(({ kind }) => kinds.includes(kind)) ? subject : undefined;
}

/** A calendar can have one event for the start of a stay or rental and one for its end. This joins the two. */
export function joinEventPairs(blocks: Block[]): Block[] {
  const joinedBlocks: Block[] = [];
  const startIndexes = new Map<string | undefined, number>();
  for (const block of blocks) {
    const startIndex = startIndexes.get(findSubject(block, 'checkOut', 'dropOff')) ?? -1;
    const start = joinedBlocks[startIndex];
    if (start?.event && block.event) {
      joinedBlocks[startIndex] = {
        ...start,
        event: { ...start.event, end: block.event.start, endUtc: undefined },
      };
      continue;
    }
    const subject = findSubject(block, 'checkIn', 'pickUp');
    if (subject) startIndexes.set(subject, joinedBlocks.length);
    joinedBlocks.push(block);
  }
  return joinedBlocks;
}
