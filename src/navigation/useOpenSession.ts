import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Keeps its identity, so that memoised rows are not redrawn for it. */
export function useOpenSession(): (sessionId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    sessionId => navigation.navigate('Session', {sessionId}),
    [navigation],
  );
}
