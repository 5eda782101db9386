import type {Device} from '../../src/services/device/types';
import {createMemoryReminders, type MemoryReminders} from './memoryReminders';
import {createTestCamera, type TestCamera} from './test/camera';
import {createTestClipboard, type TestClipboard} from './test/clipboard';
import {createTestLinks, type TestLinks} from './test/links';
import {createTestNetwork, type TestNetwork} from './test/network';
import {createTestShare, type TestShare} from './test/share';
import {createTestStorage, type TestStorage} from './test/storage';
import {createTestVideo, type TestVideo} from './test/video';
import TypedDateTimeDialog from './TypedDateTimeDialog';

interface TestDevice extends Device {
  storage: TestStorage;
  network: TestNetwork;
  clipboard: TestClipboard;
  share: TestShare;
  links: TestLinks;
  camera: TestCamera;
  video: TestVideo;
  reminders: MemoryReminders;
  keptAwake: boolean;
}

/** An in-memory phone. Wrap a control in `act` when a rendered app hears it. */
export function createTestDevice(): TestDevice {
  const video = createTestVideo();
  const device: TestDevice = {
    storage: createTestStorage(),
    network: createTestNetwork(),
    clipboard: createTestClipboard(),
    share: createTestShare(),
    links: createTestLinks(),
    hideSplash: () => undefined,
    keptAwake: false,
    keepAwake() {
      device.keptAwake = true;
      return () => {
        device.keptAwake = false;
      };
    },
    DateTimeDialog: TypedDateTimeDialog,
    camera: createTestCamera(),
    video,
    VideoPlayer: video.Player,
    reminders: createMemoryReminders(),
  };
  return device;
}
