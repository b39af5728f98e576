import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { PermissionName, Permissions, PermissionStatus } from '../ports/permissions';

interface PermissionState {
  granted: boolean;
  canAskAgain: boolean;
}

interface PermissionApi {
  getState(): Promise<PermissionState> | PermissionState;
  showPrompt(): Promise<unknown>;
}

const APIS: Record<PermissionName, PermissionApi> = {
  location: {
    getState: () => Location.getForegroundPermissionsAsync(),
    showPrompt: () => Location.requestForegroundPermissionsAsync(),
  },
  notifications: {
    getState: () => Notifications.getPermissionsAsync(),
    showPrompt: () => Notifications.requestPermissionsAsync(),
  },
  camera: {
    getState: () => ({
      granted: VisionCamera.cameraPermissionStatus === 'authorized',
      canAskAgain: VisionCamera.cameraPermissionStatus === 'not-determined',
    }),
    showPrompt: () => VisionCamera.requestCameraPermission(),
  },
};

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await APIS[name].getState();
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export const permissions: Permissions = {
  getStatus,
  async requestPermission(name) {
    await APIS[name].showPrompt();
    return getStatus(name);
  },
  openSystemSettings: () => Linking.openSettings(),
};
