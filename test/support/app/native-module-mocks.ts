// Mocks for the third-party native modules behind the production adapters.

/** The state that the operating system keeps. A test sets it, or calls its tasks. */
export const mockSystem = {
  lastNotificationResponse: null,
  tasksByName: new Map(),
  grantedPermissions: [],
  coordinates: { latitude: 0, longitude: 0, accuracy: 5 },
};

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
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({
    granted: mockSystem.grantedPermissions.includes('location'),
    canAskAgain: false,
  }),
  getBackgroundPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  async watchPositionAsync(_options, listener) {
    listener({ coords: mockSystem.coordinates });
    return { remove: jest.fn() };
  },
  async watchHeadingAsync(listener) {
    listener({ trueHeading: 0, magHeading: 0, accuracy: 3 });
    return { remove: jest.fn() };
  },
}));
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
  Camera: 'VisionCameraView',
  usePhotoOutput: () => ({}),
  VisionCamera: {
    get cameraPermissionStatus() {
      return mockSystem.grantedPermissions.includes('camera') ? 'authorized' : 'denied';
    },
  },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `businesstravel://${path}`,
}));
jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    setUpdateInterval: jest.fn(),
    /** Reports a phone that is held upright. */
    addListener(listener) {
      listener({ rotation: { alpha: 0, beta: Math.PI / 2, gamma: 0 } });
      return { remove: jest.fn() };
    },
  },
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
