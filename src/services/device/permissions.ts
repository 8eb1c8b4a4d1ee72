import { Camera, type PermissionResponse } from 'expo-camera';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { DevicePermissions, PermissionKind } from './types';

interface PermissionApi {
  get(): Promise<PermissionResponse>;
  request(): Promise<PermissionResponse>;
}

const PERMISSION_APIS: Record<PermissionKind, PermissionApi> = {
  camera: {
    get: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  notifications: {
    get: Notifications.getPermissionsAsync,
    request: Notifications.requestPermissionsAsync,
  },
};

export async function getPermissions(): Promise<DevicePermissions> {
  const [camera, microphone, notifications] = await Promise.all([
    PERMISSION_APIS.camera.get(),
    PERMISSION_APIS.microphone.get(),
    PERMISSION_APIS.notifications.get(),
  ]);
  return {
    camera: camera.status,
    microphone: microphone.status,
    notifications: notifications.status,
  };
}

export async function requestPermission(kind: PermissionKind): Promise<void> {
  const { granted, canAskAgain } = await PERMISSION_APIS[kind].get();
  if (granted) return;
  await (canAskAgain ? PERMISSION_APIS[kind].request() : Linking.openSettings());
}
