import type { AppAdapters } from '../ports';
import { authBrowser } from './auth-browser';
import { createBackgroundLocation } from './background-location';
import { backgroundScheduler } from './background-scheduler';
import { NativeCameraView } from './camera-view';
import { dialogs } from './dialogs';
import { fileStore } from './file-store';
import { geolocation } from './geolocation';
import { layoutDirection } from './layout-direction';
import { NativeMapView } from './map-view';
import { mediaPicker } from './media-picker';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { orientationSensor } from './orientation-sensor';
import { pdfPrinter } from './pdf-printer';
import { NativePdfView } from './pdf-view';
import { permissions } from './permissions';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';
import { sqliteDriver } from './sqlite-driver';
import { systemAppearance } from './system-appearance';
import { SystemDateTimePicker } from './system-date-time-picker';
import { viewCapture } from './view-capture';
import { NativeWebView } from './web-view';

export function createNativeAdapters(
  apiBaseUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL,
): AppAdapters {
  if (!apiBaseUrl)
    throw new Error('EXPO_PUBLIC_API_URL must be set to the backend address when the app is built');
  return {
    backgroundScheduler,
    clock: Date,
    databaseDriver: sqliteDriver,
    DateTimePicker: SystemDateTimePicker,
    dialogs,
    layoutDirection,
    network: createNetwork(apiBaseUrl),
    permissions,
    secureStorage,
    systemAppearance,
    authBrowser,
    backgroundLocation: createBackgroundLocation(),
    viewCapture,
    pdfPrinter,
    orientationSensor,
    geolocation,
    mediaPicker,
    sharing,
    fileStore,
    notifications: createNotifications(),
    CameraView: NativeCameraView,
    MapView: NativeMapView,
    PdfView: NativePdfView,
    WebView: NativeWebView,
  };
}
