import { resolveLocalTime } from '@business-travel/domain/time';
import { attempt, compact } from 'es-toolkit';
import ICAL from 'ical.js';
import type { Block } from './block';
import { readTextOrHtml } from './html';

type Component = InstanceType<typeof ICAL.Component>;

/** Spaces before a folded line are content. */
const TRAILING_SPACES = /(?<![ \t])[ \t]+(?=\n\S)/g;

function readProperty(event: Component, name: string): string | undefined {
  return event.getFirstPropertyValue(name)?.toString();
}

function readEnd(event: Component): string | undefined {
  return event.hasProperty('duration')
    ? new ICAL.Event(event).endDate.toString()
    : readProperty(event, 'dtend');
}

function readEndUtc(event: Component, end: string | undefined): string | undefined {
  const property = event.getFirstProperty('dtend') ?? event.getFirstProperty('dtstart');
  const timeZone = property?.getFirstParameter('tzid');
  const [date, time] = end?.split('T') ?? [];
  if (!timeZone || !date || !time) return undefined;
  // A zone name that is not in the tz database, such as one of Windows, leaves the time local.
  const [, zonedTime] = attempt(() => resolveLocalTime(date, time, timeZone));
  return zonedTime ? new Date(zonedTime.instant).toISOString() : undefined;
}

/** Calendar services put HTML into the description. */
function readText(event: Component, name: string): string {
  return readTextOrHtml(readProperty(event, name) ?? '').text;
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
    const lines = ['summary', 'location', 'description'].map((name) => readText(event, name));
    const start = readProperty(event, 'dtstart');
    const end = start && readEnd(event);
    const isCancelled =
      readProperty(event, 'status') === 'CANCELLED' || readProperty(calendar, 'method') === 'CANCEL';
    return {
      text: compact(lines).join('\n'),
      event: start === undefined ? undefined : { start, end, endUtc: readEndUtc(event, end), isCancelled },
    };
  });
}
