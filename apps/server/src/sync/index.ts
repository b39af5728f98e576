export { deleteMatchingRecords } from './delete-matching-records';
export { deleteRecords } from './delete-records';
export { rotateEpoch } from './pull';
export { definePushListener, defineTripPushListeners, type PushListener } from './push-listener';
export { findRecord, findRecords, listUserRecords } from './read-records';
export { createSyncRoutes } from './routes';
export { lockUsers } from './versions';
export { saveRecord, saveRecords } from './write-records';
