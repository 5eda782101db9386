import {aLog, aWorkout} from './workoutModels';

/** One of each document that a member's phone creates, by collection. */
export function ownDocumentsOf({id: userId}) {
  const workout = aWorkout({userId});
  return {
    deviceTokens: {id: `${userId}_t`, userId, platform: 'ios', token: 't'},
    workouts: workout,
    workoutLogs: aLog(workout),
  };
}
