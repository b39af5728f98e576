import { compact, sortBy } from 'es-toolkit';
import type { DateRange } from '../time';
import type { ImportedSegment, ParsedImport } from './parsed-import';

/** The segments of an import under one order of day and month, and the dates that they span. */
export interface DateOrderOption extends DateRange {
  segments: ImportedSegment[];
}

function createOption(segments: ImportedSegment[]): DateOrderOption | null {
  const dates = compact(segments.flatMap(({ draft }) => [draft.start.date, draft.end.date])).sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  return startDate && endDate ? { startDate, endDate, segments } : null;
}

/** Both readings of dates such as "04/07/2027", the earlier one first. Empty once the order is settled. */
export function listDateOrderOptions({ segments }: ParsedImport): DateOrderOption[] {
  if (!segments.some(({ swappedDraft }) => swappedDraft)) return [];
  const options = [
    segments.map(({ id, decision, draft }) => ({ id, decision, draft })),
    segments.map(({ id, decision, draft, swappedDraft }) => ({ id, decision, draft: swappedDraft ?? draft })),
  ].map(createOption);
  return sortBy(compact(options), ['startDate', 'endDate']);
}
