import type { Instant } from '@business-travel/domain/time';
import type { Document } from 'domhandler';

/** `start` and `end` are ISO 8601: a date, a local date and time, or a time in UTC that ends in "Z". */
export interface CalendarEvent {
  isCancelled: boolean;
  start: string;
  end: string | undefined;
}

/** One message body, file or calendar event. */
export interface Block {
  /** Non-empty lines, with a tab between table cells. */
  text: string;
  /** The same content in another reading order. */
  alternativeText?: string;
  html?: Document;
  event?: CalendarEvent;
  /** The barcode message of a Wallet pass. */
  barcode?: string;
  /** The date of the innermost message that contains the block. */
  issuedAt?: Instant;
}
