import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {BrandFrame, Text} from '../../components';

interface MissingSettingsScreenProps {
  names: string[];
}

/** All that a release build shows when it was made without its settings. */
const MissingSettingsScreen = ({names}: MissingSettingsScreenProps) => (
  <SafeAreaProvider>
    <KeyboardProvider>
      <BrandFrame>
        <Text role="heading" variant="header">
          This build is not set up
        </Text>
        <Text tone="muted">
          Fill in these entries of spotwell.config.json, then build the app
          again.
        </Text>
        <Text variant="bodyStrong">{names.join('\n')}</Text>
      </BrandFrame>
    </KeyboardProvider>
  </SafeAreaProvider>
);

export default MissingSettingsScreen;
