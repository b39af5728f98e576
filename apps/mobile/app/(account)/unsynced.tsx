export { RejectedRecordsScreen as default } from '../../src/features/sync-status';
