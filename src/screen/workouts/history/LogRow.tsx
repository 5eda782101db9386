import {useNavigation} from '@react-navigation/native';
import {Row, TimeBlock} from '../../../components';
import {countOf} from '../../../domain/text';
import {clockAt, formatInstant} from '../../../domain/time';
import {countSets, type WorkoutLog} from '../../../domain/workouts/log';
import {useHomeClub} from '../../../hooks/clubs/useClubs';
import {useQueuedEdits} from '../../../hooks/workouts/useStored';
import {joinFacts} from '../../../utils/joinFacts';
import {usePalette} from '../../../utils/palette';
import {liftedText, logLengthText} from '../../../utils/workoutWording';
import {syncStatus} from '../sync/syncStatus';

interface LogRowProps {
  log: WorkoutLog;
}

const LogRow = ({log}: LogRowProps) => {
  const navigation = useNavigation();
  const palette = usePalette();
  const {timeZone} = useHomeClub();
  const edits = useQueuedEdits();

  return (
    <Row
      leading={
        <TimeBlock
          time={formatInstant(log.doneAt, timeZone, 'D MMM')}
          caption={clockAt(log.doneAt, timeZone)}
          color={palette.primary}
        />
      }
      title={log.workoutName}
      caption={joinFacts(
        countOf(countSets(log.exercises), 'set'),
        liftedText(log.exercises),
        logLengthText(log),
      )}
      status={syncStatus(edits, log.id)}
      onPress={() => navigation.navigate('WorkoutLog', {log})}
    />
  );
};

export default LogRow;
