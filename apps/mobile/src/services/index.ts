export type { AccountServices } from './account-services';
export { type AppServices, createAppServices } from './app-services';
export {
  AccountContext,
  AppServicesContext,
  useAccountServices,
  useAdapters,
  useAppServices,
} from './contexts';
export type { AppFeature } from './feature';
export { type Appearance } from './preferences';
export { Override, Slot, type SlotProps, useSlotElements } from './slots';
export { useCurrentTime } from './use-current-time';
export { defineLocalQuery, type QueryResult, useLocalQuery } from './use-local-query';
export { useDisplayUri, useFileList } from './use-files';
export { usePermission } from './use-permission';
export { useSyncStatus } from './use-sync-status';
export {
  type CurrentUser,
  CurrentUserContext,
  currentUserQuery,
  useCurrentUser,
  useUpdateProfile,
} from './user';
