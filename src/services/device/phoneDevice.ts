import BootSplash from 'react-native-bootsplash';
import {camera} from './camera';
import {clipboard} from './clipboard';
import DateTimeDialog from './DateTimeDialog';
import {keepAwake} from './keepAwake';
import {links} from './links';
import {network} from './network';
import {reminders} from './reminders';
import {share} from './share';
import {storage} from './storage';
import type {Device} from './types';
import VideoPlayer from './VideoPlayer';

/** Importing this loads native modules, so only the phone entry points do. */
export const phoneDevice: Device = {
  storage,
  network,
  clipboard,
  share,
  links,
  hideSplash: () => {
    BootSplash.hide({fade: true});
  },
  keepAwake,
  DateTimeDialog,
  camera,
  VideoPlayer,
  reminders,
};
