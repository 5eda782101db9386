import {onlineManager} from '@tanstack/react-query';
import {useAccount} from '../../core/account';
import {useDependencies} from '../../core/dependencies';
import {signOut} from '../../services/auth';
import {replaceReminders} from '../../services/reminders';

/** Signs out with no questions, and takes the account's data off the phone. */
export function useLeavePhone(): () => Promise<void> {
  const {backend, device, push} = useDependencies();
  const {storage} = useAccount();

  return async () => {
    // A token that cannot be withdrawn must not keep anyone signed in.
    const unregistered = push.unregister().catch(() => {});
    if (onlineManager.isOnline()) {
      await unregistered;
    }
    await signOut(backend);
    await storage.erase();
    await replaceReminders(device.reminders, []);
  };
}
