export { AddTripScreen as default } from '../../../src/features/trips';
