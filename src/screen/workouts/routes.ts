import WorkoutScreen from './detail/WorkoutScreen';
import AddToWorkoutScreen from './editor/AddToWorkoutScreen';
import EditWorkoutScreen from './editor/EditWorkoutScreen';
import WorkoutLogScreen from './history/WorkoutLogScreen';
import WorkoutPlayerScreen from './player/WorkoutPlayerScreen';

export const workoutScreens = {
  Workout: WorkoutScreen,
  EditWorkout: EditWorkoutScreen,
  AddToWorkout: AddToWorkoutScreen,
  WorkoutPlayer: WorkoutPlayerScreen,
  WorkoutLog: WorkoutLogScreen,
};
