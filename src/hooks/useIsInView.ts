import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Whether this screen is the focused one, in an app that is in the foreground. */
export function useIsInView(): boolean {
  const focused = useIsFocused();
  const [inForeground, setInForeground] = useState(
    AppState.currentState !== 'background',
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setInForeground(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return focused && inForeground;
}
