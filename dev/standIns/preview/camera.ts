import type {
  Camera,
  CameraPermission,
} from '../../../src/services/device/types';
import Scanner from './Scanner';

let allowed = false;

/** Granted, unless the address ends in `?camera=notAsked` or `?camera=blocked`. */
function getPermission(): CameraPermission {
  const wanted = new URLSearchParams(location.search).get('camera');
  if (wanted === 'blocked') {
    return 'blocked';
  }
  return wanted === 'notAsked' && !allowed ? 'notAsked' : 'granted';
}

async function requestPermission(): Promise<CameraPermission> {
  allowed = true;
  return getPermission();
}

export const camera: Camera = {getPermission, requestPermission, Scanner};
