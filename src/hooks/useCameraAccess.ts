import {useEffect, useState} from 'react';
import {useDevice} from '../core/dependencies';
import type {CameraPermission} from '../services/device/types';

/** After `denied` the system will ask once more; after `blocked` it will not. */
export type CameraAccess = CameraPermission | 'denied' | 'unavailable';

export function useCameraAccess(inView: boolean) {
  const {camera} = useDevice();
  const [permission, setPermission] = useState(() => camera.getPermission());
  const [asked, setAsked] = useState(false);
  const [unavailable, setUnavailable] = useState(false);

  // Meanwhile the person may have allowed the camera in Settings, or closed
  // the app that held it.
  useEffect(() => {
    if (inView) {
      setPermission(camera.getPermission());
      return () => setUnavailable(false);
    }
  }, [camera, inView]);

  const request = async () => {
    try {
      setPermission(await camera.requestPermission());
      setAsked(true);
    } catch {
      setUnavailable(true);
    }
  };

  const answer = permission === 'notAsked' && asked ? 'denied' : permission;
  const access: CameraAccess = unavailable ? 'unavailable' : answer;

  return {
    access,
    request,
    reportUnavailable: () => setUnavailable(true),
    retry: () => setUnavailable(false),
  };
}
