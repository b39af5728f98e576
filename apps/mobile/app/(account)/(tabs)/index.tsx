export { TripListScreen as default } from '../../../src/features/trips';
