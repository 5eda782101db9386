import {useMutation} from '@tanstack/react-query';
import {showSuccess, useConfirm, type Question} from '../../components';
import {useBackend} from '../../core/dependencies';
import {call} from '../../services/firebase/call';

export interface SlotAction {
  name: 'cancelAssessment' | 'cancelSlot' | 'reopenSlot' | 'markSlotMissed';
  question?: Question;
  success: string;
}

/** Asks the action's question, calls the server, and says when it is done. */
export function useSlotAction(slotId: string) {
  const backend = useBackend();
  const confirm = useConfirm();
  const {mutate, isPending, error} = useMutation({
    mutationFn: ({name}: SlotAction) => call(backend, name, {slotId}),
    // Not on `mutate`: the changed slot can unmount its button before the reply.
    onSuccess: (_, {success}) => showSuccess(success),
  });

  const run = async (action: SlotAction) => {
    if (!action.question || (await confirm(action.question))) {
      mutate(action);
    }
  };

  return {run, isPending, error};
}
