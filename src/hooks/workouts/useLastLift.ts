import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import type {Instant} from '../../domain/time';
import {liveLastLogOn} from '../../services/workouts/queries';
import {liftSummary} from '../../utils/workoutWording';
import {useLive} from '../data/useLive';
import {useKnownLogs} from './useLogs';

/** What the member last did on a machine, or null when nothing is known. */
export function useLastLift(
  machineId: string,
): {doneAt: Instant; summary: string} | null {
  const {userId} = useAccount();
  const log = useKnownLogs(
    useLive(liveLastLogOn(useBackend(), userId, machineId)),
    ({machineIds}) => machineIds.includes(machineId),
  ).data?.[0];

  if (!log) {
    return null;
  }
  const sets = log.exercises
    .filter(exercise => exercise.machineId === machineId)
    .flatMap(exercise => exercise.sets);
  return {doneAt: log.doneAt, summary: liftSummary(sets)};
}
