import {browserLocalPersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {createBackend} from '../../src/services/firebase/backend';
import {createInboxGateway} from '../../src/services/push/inboxGateway';
import {connectEmulators, EMULATOR_OPTIONS} from '../emulators/client';
import {devSettings} from '../settings';
import {previewDevice} from '../standIns/previewDevice';

const backend = createBackend(EMULATOR_OPTIONS, browserLocalPersistence);
connectEmulators(backend, location.hostname, EMULATOR_PORTS);

const dependencies = {
  backend,
  device: previewDevice,
  push: createInboxGateway(backend, 'android'),
  settings: devSettings,
};

AppRegistry.registerComponent(appName, () => () => (
  <App dependencies={dependencies} />
));
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
