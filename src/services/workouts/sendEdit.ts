import {
  deleteDoc,
  runTransaction,
  setDoc,
  type Firestore,
} from 'firebase/firestore';
import type {Edit} from '../../domain/workouts/edits';
import {
  isLaterEdit,
  tombstoneOf,
  type Workout,
} from '../../domain/workouts/workout';
import {signedInUser} from '../auth';
import {answered} from '../firebase/answered';
import type {Backend} from '../firebase/backend';
import {docOf} from '../firebase/documents';

/** An edit is overtaken when another phone has made a later one. */
export type Outcome = 'stored' | 'overtaken';

function writeIfLater(db: Firestore, workout: Workout): Promise<Outcome> {
  const ref = docOf(db, 'workouts', workout.id);
  return runTransaction(db, async transaction => {
    const held = (await transaction.get(ref)).data();
    if (held && isLaterEdit(held, workout)) {
      return 'overtaken';
    }
    // When neither is later, this is a replay of what the server already has.
    if (isLaterEdit(workout, held)) {
      transaction.set(ref, workout);
    }
    return 'stored';
  });
}

async function write(db: Firestore, edit: Edit): Promise<Outcome> {
  switch (edit.kind) {
    case 'saveWorkout':
      return writeIfLater(db, edit.workout);
    case 'deleteWorkout':
      return writeIfLater(db, tombstoneOf(edit.workout));
    case 'addLog':
      await setDoc(docOf(db, 'workoutLogs', edit.id), edit.log);
      return 'stored';
    case 'deleteLog':
      await deleteDoc(docOf(db, 'workoutLogs', edit.id));
      return 'stored';
  }
}

/** Safe to repeat. */
export async function sendEdit(backend: Backend, edit: Edit): Promise<Outcome> {
  // Sent while signed out, a good edit would come back as refused.
  await signedInUser(backend);
  return answered(write(backend.db, edit));
}
