import {
  CommonActions,
  useIsFocused,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Goes back, unless it is given another way out. */
export type CloseScreen = (wayOut?: NavigationAction) => void;

/**
 * Closes a screen after a wait, in which the person may have moved on. A screen
 * that has gone closes nothing, and a covered one waits until it is in view.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [action, setAction] = useState<NavigationAction>();

  useEffect(() => {
    if (action && isFocused) {
      navigation.dispatch(action);
    }
  }, [action, isFocused, navigation]);

  const close: CloseScreen = (wayOut = CommonActions.goBack()) =>
    setAction(wayOut);

  return {close, isClosing: action !== undefined};
}
