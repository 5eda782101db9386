import {newId} from '../../src/domain/ids';
import {logAsPlanned} from '../../src/domain/workouts/log';

export function anExercise(details = {}) {
  return {
    id: newId(),
    machineId: null,
    name: 'Squat',
    sets: 2,
    reps: 10,
    loadKg: 80,
    durationSec: null,
    restSec: 90,
    ...details,
  };
}

export function manyExercises(count) {
  return Array.from({length: count}, (_, index) =>
    anExercise({name: `Lift ${index + 1}`}),
  );
}

/** By default: Leg day, two sets of 10 squats at 80 kg, with 90 s of rest. */
export function aWorkout(details = {}) {
  return {
    id: newId(),
    userId: 'owner',
    name: 'Leg day',
    notes: '',
    exercises: [anExercise()],
    updatedAt: 1000,
    deleted: false,
    ...details,
  };
}

export function aLog(workout = aWorkout(), doneAt = Date.now()) {
  return logAsPlanned(workout, newId(), doneAt);
}
