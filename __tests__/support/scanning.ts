/** What a person does with the camera, and around it. */
import {act, waitFor} from '@testing-library/react-native';
import {fill, press} from './actions';
import {launchApp} from './app';
import {givenMember} from './people';

/** A Riverside member's phone, on Scan Machine. */
export async function openScanner(permission = 'granted') {
  const phone = await launchApp(await givenMember());
  phone.device.camera.setPermission(permission);
  await press('Scan machine');
  return phone;
}

export async function scan({device: {camera}}, text, {frames = 1} = {}) {
  await waitFor(() => expect(camera.isScanning()).toBe(true));
  act(() => {
    for (let frame = 0; frame < frames; frame++) {
      camera.show(text);
    }
  });
}

export async function typeCode(text) {
  await fill('Machine code', text);
  await press('Open machine');
}
