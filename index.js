import {AppRegistry, Platform} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import settings from './spotwell.config.json';
import {faultySettings} from './src/core/releaseSettings';
import MissingSettingsScreen from './src/screen/launch/MissingSettingsScreen';
import {phoneDevice} from './src/services/device/phoneDevice';
import {createPhoneBackend} from './src/services/firebase/phoneBackend';
import {createInboxGateway} from './src/services/push/inboxGateway';

function createRoot() {
  const faulty = faultySettings(settings);
  if (faulty.length > 0) {
    phoneDevice.hideSplash();
    return () => <MissingSettingsScreen names={faulty} />;
  }
  const backend = createPhoneBackend(settings.firebase, phoneDevice.storage);
  const push = createInboxGateway(backend, Platform.OS);
  const dependencies = {backend, push, settings, device: phoneDevice};
  return () => <App dependencies={dependencies} />;
}

const Root = createRoot();
AppRegistry.registerComponent(appName, () => Root);
