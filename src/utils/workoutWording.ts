import {countOf} from '../domain/text';
import {MINUTE} from '../domain/time';
import {
  kilosLifted,
  type LoggedExercise,
  type WorkoutLog,
} from '../domain/workouts/log';
import {isDone, type RunSet} from '../domain/workouts/run';
import type {Effort, Exercise} from '../domain/workouts/workout';
import {joinFacts} from './joinFacts';

export const SYNCS_LATER = 'Your changes will sync later.';

/** "45 s", "5 min" or "1 min 30 s". */
function timeText(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  return [minutes > 0 && `${minutes} min`, seconds > 0 && `${seconds} s`]
    .filter(Boolean)
    .join(' ');
}

/** "1:05". */
export function countdownText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function effortFacts({loadKg, durationSec}: Effort, reps: string | false) {
  return joinFacts(
    reps,
    timeText(durationSec ?? 0),
    Boolean(loadKg) && `${loadKg}\u00a0kg`,
  );
}

/** "10 reps · 82.5 kg". */
export function setSummary(set: Effort): string {
  return effortFacts(set, set.reps !== null && countOf(set.reps, 'rep'));
}

/** "4 × 10 · 82.5 kg". */
function equalSetsSummary(count: number, set: Effort): string {
  return `${count}\u00a0×\u00a0${effortFacts(set, String(set.reps ?? ''))}`;
}

/** "4 × 10 · 82.5 kg · rest 90 s". Each fact wraps as one piece. */
export function exerciseSummary(exercise: Exercise): string {
  return joinFacts(
    equalSetsSummary(exercise.sets, exercise),
    exercise.restSec > 0 && `rest\u00a0${exercise.restSec}\u00a0s`,
  );
}

/** "2 × 10 · 80 kg, then 1 × 8 · 85 kg". */
export function liftSummary(sets: Effort[]): string {
  const groups: {count: number; set: Effort}[] = [];
  for (const set of sets) {
    const last = groups.at(-1);
    if (last && setSummary(last.set) === setSummary(set)) {
      last.count += 1;
    } else {
      groups.push({count: 1, set});
    }
  }
  return groups
    .map(({count, set}) => equalSetsSummary(count, set))
    .join(', then ');
}

/** "2 of 4 sets done". */
export function progressText(sets: RunSet[]): string {
  return `${sets.filter(isDone).length} of ${countOf(sets.length, 'set')} done`;
}

/** "4,500 kg", or null when no load was moved. */
export function liftedText(exercises: LoggedExercise[]): string | null {
  const kilos = kilosLifted(exercises);
  return kilos > 0 ? `${kilos.toLocaleString('en-GB')} kg` : null;
}

/** "48 min", or null for a session that was logged with one tap. */
export function logLengthText({startedAt, doneAt}: WorkoutLog): string | null {
  return startedAt === null
    ? null
    : `${Math.max(1, Math.round((doneAt - startedAt) / MINUTE))} min`;
}
