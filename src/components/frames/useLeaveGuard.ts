import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import type {Form} from '../../hooks/useForm';
import {useConfirm, type Question} from '../feedback/ConfirmProvider';

const DISCARD: Question = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

const LEAVE_WHILE_SAVING: Question = {
  title: 'Leave before this is done?',
  message:
    "It may still go through. If it doesn't, what you entered will be lost.",
  confirmLabel: 'Leave anyway',
  cancelLabel: 'Keep waiting',
  destructive: true,
};

/** Asks before Back, by button or gesture, throws away what was typed. */
export function useLeaveGuard<Values>(
  {dirty, isSubmitting, isClosing}: Form<Values>,
  onDiscard?: () => void,
): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const asking = useRef<AbortController>(null);

  // Once the save has an outcome, the question about it is out of date.
  useEffect(() => () => asking.current?.abort(), [isSubmitting]);

  usePreventRemove(dirty && !isClosing, async ({data}) => {
    asking.current = new AbortController();
    const question = isSubmitting ? LEAVE_WHILE_SAVING : DISCARD;
    if (await confirm(question, asking.current.signal)) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}
