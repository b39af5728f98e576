import { resolveLocalTime } from '@business-travel/domain/time';
import { attempt } from 'es-toolkit';
import ICAL from 'ical.js';
import type { Block } from './block';
import { normalizeLines } from './plain-text';

type Component = InstanceType<typeof ICAL.Component>;

/** Spaces before a folded line are content. */
const TRAILING_SPACES = /(?<![ \t])[ \t]+(?=\n\S)/g;

function readProperty(event: Component, name: string): string | undefined {
  return event.getFirstPropertyValue(name)?.toString();
}

function readEndUtc(event: Component): string | undefined {
  const timeZone = event.getFirstProperty('dtend')?.getFirstParameter('tzid');
  const [date, time] = readProperty(event, 'dtend')?.split('T') ?? [];
  if (!timeZone || !date || !time) return undefined;
  // A zone name that is not in the tz database, such as one of Windows, leaves the time local.
  const [, zonedTime] = attempt(() => resolveLocalTime(date, time, timeZone));
  return zonedTime ? new Date(zonedTime.instant).toISOString() : undefined;
}

/** One block for each event. */
export function readCalendar(source: string): Block[] {
  const calendar = ICAL.Component.fromString(
    source
      .trim()
      .replace(/\r\n?/g, '\n')
      .replace(TRAILING_SPACES, '')
      .replace(/(?<=t\d{6})z$/gim, 'Z'),
  );
  return calendar.getAllSubcomponents('vevent').map((event) => {
    const lines = ['summary', 'location', 'description'].map((name) => readProperty(event, name) ?? '');
    const start = readProperty(event, 'dtstart');
    const isCancelled =
      readProperty(event, 'status') === 'CANCELLED' || readProperty(calendar, 'method') === 'CANCEL';
    return {
      text: normalizeLines(lines.join('\n')),
      event:
        start === undefined
          ? undefined
          : { start, end: readProperty(event, 'dtend'), endUtc: readEndUtc(event), isCancelled },
    };
  });
}
