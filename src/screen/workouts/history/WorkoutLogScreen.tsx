import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {
  HeroCard,
  IconButton,
  Ordinal,
  Row,
  Rows,
  ScrollFrame,
  showSuccess,
  Text,
  useConfirm,
} from '../../../components';
import {formatInstant} from '../../../domain/time';
import {countSets, type WorkoutLog} from '../../../domain/workouts/log';
import {useHomeClub} from '../../../hooks/clubs/useClubs';
import {useLogActions} from '../../../hooks/workouts/useLogs';
import {foreignZoneName} from '../../../utils/dateWording';
import {joinFacts} from '../../../utils/joinFacts';
import {
  liftedText,
  liftSummary,
  logLengthText,
  SYNCS_LATER,
} from '../../../utils/workoutWording';
import WatchButton from '../WatchButton';

/** A log never changes, so the route carries it whole and nothing is fetched. */
const WorkoutLogScreen = ({route}: StaticScreenProps<{log: WorkoutLog}>) => {
  const {log} = route.params;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {timeZone} = useHomeClub();
  const {deleteLog} = useLogActions();
  const sets = countSets(log.exercises);

  const remove = async () => {
    const sure = await confirm({
      title: 'Remove this session?',
      message: 'It will no longer be in your history.',
      confirmLabel: 'Yes, remove',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) {
      deleteLog(log);
      showSuccess('Session removed');
      navigation.goBack();
    }
  };

  return (
    <ScrollFrame
      title={log.workoutName}
      offlineNote={SYNCS_LATER}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label="Remove session"
          tone="onHero"
          onPress={remove}
        />
      }>
      <HeroCard
        ring={{
          figure: String(sets),
          caption: sets === 1 ? 'set' : 'sets',
          progress: 1,
          tone: 'success',
        }}
        left={{figure: logLengthText(log) ?? '–', caption: 'Duration'}}
        right={{figure: liftedText(log.exercises) ?? '–', caption: 'Lifted'}}>
        <Text tone="muted" centered>
          {joinFacts(
            formatInstant(log.doneAt, timeZone, 'ddd D MMMM YYYY [at] HH:mm'),
            foreignZoneName(timeZone, log.doneAt),
          )}
        </Text>
        <Rows
          items={log.exercises}
          renderItem={(exercise, index) => (
            <Row
              leading={<Ordinal index={index} />}
              title={exercise.name}
              caption={liftSummary(exercise.sets)}
              action={<WatchButton exercise={exercise} />}
            />
          )}
        />
      </HeroCard>
    </ScrollFrame>
  );
};

export default WorkoutLogScreen;
