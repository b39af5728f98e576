export { LocationSharingScreen as default } from '../../src/features/safety';
