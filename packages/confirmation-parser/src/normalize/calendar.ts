import ICAL from 'ical.js';
import type { Block } from './block';
import { normalizeLines } from './plain-text';

type Component = InstanceType<typeof ICAL.Component>;

/** Spaces before a folded line are content. */
const TRAILING_SPACES = /(?<![ \t])[ \t]+(?=\n\S)/g;

function readProperty(event: Component, name: string): string | undefined {
  return event.getFirstPropertyValue(name)?.toString();
}

/** One block for each event. */
export function readCalendar(source: string): Block[] {
  const calendar = ICAL.Component.fromString(
    source.trim().replace(/\r\n?/g, '\n').replace(TRAILING_SPACES, ''),
  );
  return calendar.getAllSubcomponents('vevent').map((event) => {
    const lines = ['summary', 'location', 'description'].map((name) => readProperty(event, name) ?? '');
    const start = readProperty(event, 'dtstart');
    const isCancelled =
      readProperty(event, 'status') === 'CANCELLED' || readProperty(calendar, 'method') === 'CANCEL';
    return {
      text: normalizeLines(lines.join('\n')),
      event: start === undefined ? undefined : { start, end: readProperty(event, 'dtend'), isCancelled },
    };
  });
}
