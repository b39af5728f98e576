export interface CalendarFeedRow {
  userId: string;
  /** Not hashed, so that each of the user's devices can show the link. It only reads this database's trips. */
  token: string;
}

declare module '../../database/tables' {
  interface Tables {
    calendarFeeds: CalendarFeedRow;
  }
}
