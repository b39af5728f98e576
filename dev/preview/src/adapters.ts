import type { AppAdapters } from '@business-travel/mobile/src/ports';
import { layoutDirection } from './phone-frame';
import { authBrowser } from './stand-ins/auth-browser';
import { createBackgroundLocation } from './stand-ins/background-location';
import { browserStorage } from './stand-ins/browser-storage';
import { BrowserDateTimePicker } from './stand-ins/date-time-picker';
import { createFileStore } from './stand-ins/file-store';
import { geolocation } from './stand-ins/geolocation';
import { lokiDriver } from './stand-ins/loki-driver';
import { BrowserMapView } from './stand-ins/map-view';
import { BrowserCameraView, BrowserPdfView, mediaPicker, sharing } from './stand-ins/media';
import { network } from './stand-ins/network';
import { createNotificationBanners } from './stand-ins/notification-banners';
import { orientationSensor } from './stand-ins/orientation-sensor';
import { pdfPrinter } from './stand-ins/pdf-printer';
import { createStoredPermissions } from './stand-ins/permissions';
import { createSecureStorage } from './stand-ins/secure-storage';
import { viewCapture } from './stand-ins/view-capture';
import { BrowserWebView } from './stand-ins/web-view';

export function createPreviewAdapters(): AppAdapters {
  const secureStorage = createSecureStorage(localStorage);
  return {
    // A browser tab gets no background time.
    backgroundScheduler: { scheduleRefresh: () => undefined },
    clock: Date,
    databaseDriver: lokiDriver,
    DateTimePicker: BrowserDateTimePicker,
    dialogs: {
      requestConfirmation: ({ title, message }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
    },
    layoutDirection,
    network,
    permissions: createStoredPermissions(secureStorage),
    secureStorage,
    // A page cannot change the colours of the browser's dialogs.
    systemAppearance: { applyAppearance: () => undefined },
    authBrowser,
    backgroundLocation: createBackgroundLocation(),
    viewCapture,
    pdfPrinter,
    orientationSensor,
    geolocation,
    mediaPicker,
    sharing,
    fileStore: createFileStore(browserStorage, network.fetch),
    notifications: createNotificationBanners(),
    CameraView: BrowserCameraView,
    MapView: BrowserMapView,
    PdfView: BrowserPdfView,
    WebView: BrowserWebView,
  };
}
