import {useFocusEffect} from '@react-navigation/native';
import {
  Button,
  HeroCard,
  IconButton,
  ScrollFrame,
  Text,
} from '../../../components';
import {useDevice} from '../../../core/dependencies';
import {useWorkoutStore} from '../../../core/WorkoutStoreProvider';
import {clockAt} from '../../../domain/time';
import {countSets} from '../../../domain/workouts/log';
import {doneSoFar, nextExercise, type Run} from '../../../domain/workouts/run';
import {useHomeClub} from '../../../hooks/clubs/useClubs';
import {liftedText, SYNCS_LATER} from '../../../utils/workoutWording';
import StorageWarning from '../sync/StorageWarning';
import RestTimer from './RestTimer';
import SetsCard from './SetsCard';
import {useEndRun} from './useEndRun';

interface PlayerProps {
  run: Run;
}

const Player = ({run}: PlayerProps) => {
  const {keepAwake} = useDevice();
  const {timeZone} = useHomeClub();
  const {runs} = useWorkoutStore();
  const {finish, discard} = useEndRun(run);
  const done = doneSoFar(run);
  const setsDone = countSets(done);
  const setsPlanned = countSets(run.exercises);
  const next = nextExercise(run);

  // A locked phone pauses timers, so a rest would end without its buzz.
  useFocusEffect(keepAwake);

  const footer = (
    <>
      {run.rest && (
        <RestTimer
          key={run.rest.endsAt}
          rest={run.rest}
          onChange={rest => runs.put({...run, rest})}
        />
      )}
      <Button
        label="Finish workout"
        look={next ? 'outlined' : 'filled'}
        disabled={setsDone === 0}
        onPress={finish}
      />
    </>
  );

  return (
    <ScrollFrame
      title={run.workoutName}
      offlineNote={SYNCS_LATER}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label="Discard session"
          tone="onHero"
          onPress={discard}
        />
      }
      footer={footer}>
      <HeroCard
        ring={{
          figure: `${setsDone}/${setsPlanned}`,
          caption: 'sets',
          progress: setsDone / setsPlanned,
          tone: 'success',
        }}
        left={{figure: clockAt(run.startedAt, timeZone), caption: 'Start time'}}
        right={{figure: liftedText(done) ?? '–', caption: 'Lifted'}}>
        <Text tone="muted" centered>
          {next ? 'Tick each set as you do it.' : 'All sets done. Well done!'}
        </Text>
        <StorageWarning />
      </HeroCard>
      {run.exercises.map((exercise, index) => (
        <SetsCard
          key={exercise.id}
          run={run}
          exercise={exercise}
          index={index}
          isNext={exercise === next}
          onChange={runs.put}
        />
      ))}
    </ScrollFrame>
  );
};

export default Player;
