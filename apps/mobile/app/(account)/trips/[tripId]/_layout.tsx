export { TripTabsLayout as default } from '../../../../src/features/trips';
