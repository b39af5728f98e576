import type { Instant } from '@business-travel/domain/time';
import type { HtmlDocument } from './html-tree';

/** `start` and `end` are ISO 8601: a date, a local date and time, or a time in UTC that ends in "Z". */
export interface CalendarEvent {
  isCancelled: boolean;
  start: string;
  end: string | undefined;
  /** `end` in UTC, if the event states its time zone. That zone is often the one of the start. */
  endUtc: string | undefined;
}

/** One message body, file or calendar event. */
export interface Block {
  /** Non-empty lines, with a tab between table cells. */
  text: string;
  /** The same content in another reading order. */
  alternativeText?: string;

  /** Present if the HTML can hold JSON-LD or microdata. */
  html?: HtmlDocument;
  event?: CalendarEvent;
  /** The barcode message of a Wallet pass. */
  barcode?: string;
  /** The display name of the sender, which can be that of the hotel or rental company. */
  senderName?: string;
  /** The date of the innermost message that contains the block. */
  issuedAt?: Instant;
}
