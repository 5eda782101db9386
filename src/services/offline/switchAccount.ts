import type {Device} from '../device/types';
import {replaceReminders} from '../reminders';
import {createAccountStorage} from './accountStorage';
import {readLastAccount, writeLastAccount} from './lastAccount';
import {removeSavedQueries} from './savedQueries';
import {removeEverySignUpDraft} from './signUpDraft';

/**
 * Records who is signed in now, and clears up after whoever was before. Auth
 * can end a sign-in unasked, as when the password changes on another phone, so
 * unsynced workouts stay: nobody has agreed to lose them.
 */
export async function switchAccount(
  {storage, reminders}: Device,
  userId: string | null,
): Promise<void> {
  const previousId = await readLastAccount(storage);
  if (previousId && previousId !== userId) {
    await Promise.allSettled([
      removeSavedQueries(createAccountStorage(storage, previousId)),
      removeEverySignUpDraft(storage),
      replaceReminders(reminders, []),
    ]);
  }
  await writeLastAccount(storage, userId);
}
