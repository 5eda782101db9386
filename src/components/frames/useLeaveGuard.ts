import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirm} from '../feedback/ConfirmProvider';

/** Asks before Back, by button or gesture, throws away what was typed. */
export function useLeaveGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const sure = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (sure) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}
