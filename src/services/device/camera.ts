import {VisionCamera} from 'react-native-vision-camera';
import type {PermissionStatus} from 'react-native-vision-camera';
import Scanner from './Scanner';
import type {Camera, CameraPermission} from './types';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'notAsked',
  authorized: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
};

function getPermission(): CameraPermission {
  return PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus];
}

async function requestPermission(): Promise<CameraPermission> {
  await VisionCamera.requestCameraPermission();
  return getPermission();
}

export const camera: Camera = {getPermission, requestPermission, Scanner};
