import {useMutation} from '@tanstack/react-query';
import {useConfirm} from '../../components';
import {useLeavePhone} from './useLeavePhone';

export function useSignOut() {
  const confirm = useConfirm();
  const leave = useMutation({mutationFn: useLeavePhone()});

  const signOut = async () => {
    const sure = await confirm({
      title: 'Sign out?',
      message:
        'Your data is removed from this phone and stays in your account.',
      confirmLabel: 'Yes, sign out',
      cancelLabel: 'Stay',
    });
    if (sure) {
      leave.mutate();
    }
  };

  return {signOut, isPending: leave.isPending};
}
