import type {Device} from '../../src/services/device/types';
import {createMemoryReminders} from './memoryReminders';
import {camera} from './preview/camera';
import {clipboard} from './preview/clipboard';
import {links} from './preview/links';
import {network} from './preview/network';
import {share} from './preview/share';
import {storage} from './preview/storage';
import VideoPlayer from './preview/VideoPlayer';
import TypedDateTimeDialog from './TypedDateTimeDialog';

export const previewDevice: Device = {
  storage,
  network,
  clipboard,
  share,
  links,
  hideSplash: () => undefined,
  keepAwake: () => () => undefined,
  DateTimeDialog: TypedDateTimeDialog,
  camera,
  VideoPlayer,
  reminders: createMemoryReminders(),
};
