import {useMutation} from '@tanstack/react-query';
import {useConfirm, type Question} from '../../components';
import {useWorkoutStore} from '../../core/WorkoutStoreProvider';
import {countOf} from '../../domain/text';
import type {WorkoutStore} from '../../services/workouts/phoneStore';
import {useLeavePhone} from './useLeavePhone';

function signOutQuestion({queue, drafts, runs}: WorkoutStore): Question {
  const unsynced = queue.state().entries.length;
  const unfinished =
    drafts.state().entries.length + runs.state().entries.length;
  const losses = [
    unsynced > 0 && countOf(unsynced, 'unsynced workout change'),
    unfinished > 0 && countOf(unfinished, 'unfinished workout'),
  ].filter(Boolean);

  if (losses.length > 0) {
    return {
      title: 'Sign out and lose changes?',
      message: `${losses.join(' and ')} will be removed from this phone for good.`,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay',
      destructive: true,
    };
  }
  return {
    title: 'Sign out?',
    message: 'Your data is removed from this phone and stays in your account.',
    confirmLabel: 'Yes, sign out',
    cancelLabel: 'Stay',
  };
}

export function useSignOut() {
  const confirm = useConfirm();
  const store = useWorkoutStore();
  const leave = useMutation({mutationFn: useLeavePhone()});

  const signOut = async () => {
    if (await confirm(signOutQuestion(store))) {
      leave.mutate();
    }
  };

  return {signOut, isPending: leave.isPending};
}
