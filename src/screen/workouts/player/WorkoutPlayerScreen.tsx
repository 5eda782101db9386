import type {StaticScreenProps} from '@react-navigation/native';
import {useRuns} from '../../../hooks/workouts/useStored';
import Player from './Player';

const WorkoutPlayerScreen = ({route}: StaticScreenProps<{runId: string}>) => {
  const run = useRuns().find(({id}) => id === route.params.runId);
  // A run ends only from this screen, which closes with it.
  return run ? <Player run={run} /> : null;
};

export default WorkoutPlayerScreen;
