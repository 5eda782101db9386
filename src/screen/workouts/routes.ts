import AddToWorkoutScreen from './AddToWorkoutScreen';

export const workoutScreens = {AddToWorkout: AddToWorkoutScreen};
