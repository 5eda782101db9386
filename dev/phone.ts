// The entry of debug builds: a real phone or simulator, and the emulators.
import {createElement} from 'react';
import {AppRegistry, NativeModules, Platform} from 'react-native';
import App from '../App';
import {name as appName} from '../app.json';
import {phoneDevice} from '../src/services/device/phoneDevice';
import {createPhoneBackend} from '../src/services/firebase/phoneBackend';
import {createInboxGateway} from '../src/services/push/inboxGateway';
import {DEV_PORTS} from './emulators/address';
import {connectEmulators, EMULATOR_OPTIONS} from './emulators/client';
import {PREVIEW_PORT} from './preview/address';
import {devSettings} from './settings';
import {withVideoHost} from './standIns/withVideoHost';

// The emulators run on the computer that served this bundle.
const computer = new URL(NativeModules.SourceCode.getConstants().scriptURL)
  .hostname;

const backend = createPhoneBackend(EMULATOR_OPTIONS, phoneDevice.storage);
connectEmulators(backend, computer, DEV_PORTS);

const VideoPlayer = withVideoHost(
  phoneDevice.VideoPlayer,
  `http://${computer}:${PREVIEW_PORT}`,
);

const dependencies = {
  backend,
  device: {...phoneDevice, VideoPlayer},
  push: createInboxGateway(backend, Platform.OS === 'ios' ? 'ios' : 'android'),
  settings: devSettings,
};

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, {dependencies}),
);
