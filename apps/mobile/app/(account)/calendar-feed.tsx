export { CalendarFeedScreen as default } from '../../src/features/trip-sharing';
