import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ConfirmProvider, Toasts} from './src/components';
import {DependenciesContext, type Dependencies} from './src/core/dependencies';
import ThemeProvider from './src/core/ThemeProvider';
import Navigation from './src/navigation/Navigation';
import RecoveryScreen from './src/screen/launch/RecoveryScreen';

interface AppProps {
  dependencies: Dependencies;
}

const App = ({dependencies}: AppProps) => (
  <DependenciesContext value={dependencies}>
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <ConfirmProvider>
                <Navigation />
              </ConfirmProvider>
            </ErrorBoundary>
            <Toasts />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </DependenciesContext>
);

export default App;
