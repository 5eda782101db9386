import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {useWorkoutStore} from '../../core/WorkoutStoreProvider';
import {editOf, workoutsAfter} from '../../domain/workouts/edits';
import {
  editTime,
  nextVersion,
  type Workout,
  type WorkoutPlan,
} from '../../domain/workouts/workout';
import {liveWorkouts} from '../../services/workouts/queries';
import type {Loadable, LoadableList} from '../../utils/loadable';
import {useLive} from '../data/useLive';
import {useQueuedEdits} from './useStored';

/** The member's workouts, with the edits that have not synced yet. */
export function useWorkouts(): LoadableList<Workout> {
  const {userId} = useAccount();
  const held = useLive(liveWorkouts(useBackend(), userId));
  const workouts = workoutsAfter(useQueuedEdits(), held.data ?? []);
  const isKnown = held.data !== undefined || workouts.length > 0;
  return {...held, data: isKnown ? workouts : undefined};
}

export function useWorkout(workoutId: string): Loadable<Workout | null> {
  const {data, ...source} = useWorkouts();
  return {
    ...source,
    data: data && (data.find(({id}) => id === workoutId) ?? null),
  };
}

/** Both take effect on the phone at once, and never wait for the server. */
export function useWorkoutActions() {
  const {userId} = useAccount();
  const {queue, drafts} = useWorkoutStore();
  const workouts = useWorkouts().data ?? [];

  return {
    saveWorkout(plan: WorkoutPlan) {
      const workout = nextVersion(plan, workouts, userId, Date.now());
      return queue.put(editOf({kind: 'saveWorkout', workout}));
    },
    deleteWorkout(held: Workout) {
      const workout = {...held, updatedAt: editTime(held, Date.now())};
      queue.put(editOf({kind: 'deleteWorkout', workout}));
      drafts.remove(workout.id);
    },
  };
}
