export { StorageScreen as default } from '../../src/features/offline';
