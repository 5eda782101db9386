import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDependencies} from '../../core/dependencies';
import {restartConnection} from '../../services/firebase/backend';

/** Firestore and react-query hear only a browser's events, so tell them the phone's. */
export function useConnection(): void {
  const {backend, device} = useDependencies();

  useEffect(() => {
    const stopReconnecting = onlineManager.subscribe(online =>
      restartConnection(backend, online),
    );
    const stopWatchingNetwork = device.network.subscribe(online =>
      onlineManager.setOnline(online),
    );
    const appState = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') {
        restartConnection(backend, onlineManager.isOnline());
      }
    });

    return () => {
      stopReconnecting();
      stopWatchingNetwork();
      appState.remove();
    };
  }, [backend, device]);
}
