import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button, showSuccess, SideBySide} from '../../../components';
import {useWorkoutStore} from '../../../core/WorkoutStoreProvider';
import {newId} from '../../../domain/ids';
import {logAsPlanned, type WorkoutLog} from '../../../domain/workouts/log';
import {startRun} from '../../../domain/workouts/run';
import type {Workout} from '../../../domain/workouts/workout';
import {useLogActions} from '../../../hooks/workouts/useLogs';
import {useRuns} from '../../../hooks/workouts/useStored';

interface WorkoutFooterProps {
  workout: Workout;
  recentLogs: WorkoutLog[];
}

const WorkoutFooter = ({workout, recentLogs}: WorkoutFooterProps) => {
  const navigation = useNavigation();
  const {runs} = useWorkoutStore();
  const {addLog} = useLogActions();
  const underWay = useRuns().find(run => run.workoutId === workout.id);
  // One id for the visit, so that a double tap logs one session.
  const [logId] = useState(() => newId());
  const isLogged = recentLogs.some(log => log.id === logId);

  const logSession = () => {
    addLog(logAsPlanned(workout, logId, Date.now()));
    showSuccess('Session logged');
  };

  const play = () => {
    const run = underWay ?? startRun(workout, newId(), Date.now());
    runs.put(run);
    navigation.navigate('WorkoutPlayer', {runId: run.id});
  };

  return (
    <SideBySide>
      <Button
        label={isLogged ? 'Logged' : 'Log session'}
        icon={isLogged ? 'check' : undefined}
        look="outlined"
        disabled={isLogged}
        onPress={logSession}
      />
      <Button
        label={underWay ? 'Resume' : 'Start'}
        disabled={!underWay && workout.exercises.length === 0}
        onPress={play}
      />
    </SideBySide>
  );
};

export default WorkoutFooter;
