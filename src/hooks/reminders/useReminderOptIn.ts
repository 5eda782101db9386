import {useMutation, useQuery} from '@tanstack/react-query';
import {useAccount} from '../../core/account';
import {useDevice} from '../../core/dependencies';
import {readReminderOptIn, writeReminderOptIn} from '../../services/reminders';

/**
 * Reminders need both the member's wish and the system's permission. Both are
 * read again on return to the app, so a change in Settings is noticed.
 */
export function useReminderOptIn() {
  const {reminders} = useDevice();
  const {storage} = useAccount();
  const {data, refetch} = useQuery({
    queryKey: ['reminderOptIn'],
    queryFn: async () => ({
      wanted: await readReminderOptIn(storage),
      permitted: await reminders.hasPermission(),
    }),
    networkMode: 'always',
  });
  const change = useMutation({
    async mutationFn(on: boolean) {
      if (on) {
        await reminders.requestPermission();
      }
      await writeReminderOptIn(storage, on);
      await refetch();
    },
  });

  return {
    isKnown: data !== undefined,
    enabled: Boolean(data?.wanted && data.permitted),
    refused: Boolean(data?.wanted && !data.permitted),
    setEnabled: (on: boolean) => change.mutate(on),
    error: change.error,
  };
}
