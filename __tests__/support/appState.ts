import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

const appStateListeners = new Set();

beforeEach(() => {
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

const setAppState = state =>
  act(() => appStateListeners.forEach(listener => listener(state)));

export const leaveApp = () => setAppState('background');

export const returnToApp = () => setAppState('active');
