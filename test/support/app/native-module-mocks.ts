// Mocks for the third-party native modules behind the production adapters.

/** The state that the operating system keeps. A test sets it, or calls its tasks. */
export const mockSystem = { lastNotificationResponse: null, tasksByName: new Map() };

jest.mock('expo-task-manager', () => ({
  defineTask: (name, runTask) => mockSystem.tasksByName.set(name, runTask),
  isTaskRegisteredAsync: async () => false,
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => undefined,
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-secure-store', () => {
  const storedValues = new Map();
  return {
    getItemAsync: async (key) => storedValues.get(key) ?? null,
    setItemAsync: async (key, value) => storedValues.set(key, value),
  };
});
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: () => ({ remove: () => undefined }),
  getNetworkStateAsync: async () => ({ type: 'CELLULAR' }),
}));
jest.mock('expo-location', () => {
  const getRefusal = async () => ({ granted: false, canAskAgain: false });
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: getRefusal,
    getBackgroundPermissionsAsync: getRefusal,
  };
});
jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => mockSystem.lastNotificationResponse,
  clearLastNotificationResponse: () => (mockSystem.lastNotificationResponse = null),
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  Marker: 'Marker',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
}));
jest.mock('react-native-image-crop-picker', () => ({ openPicker: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: { cameraPermissionStatus: 'denied' },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `businesstravel://${path}`,
}));
jest.mock('expo-sensors', () => ({ DeviceMotion: { isAvailableAsync: async () => false } }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
