import type {ReactNode} from 'react';
import {ListFrame} from '../../../components';
import type {WorkoutLog} from '../../../domain/workouts/log';
import type {LoadableList} from '../../../utils/loadable';
import {SYNCS_LATER} from '../../../utils/workoutWording';
import LogRow from './LogRow';

interface HistoryProps {
  above: ReactNode;
  logs: LoadableList<WorkoutLog>;
}

const History = ({above, logs}: HistoryProps) => (
  <ListFrame
    title="Workouts"
    offlineNote={SYNCS_LATER}
    above={above}
    heading="Logged sessions"
    source={logs}
    empty={{
      icon: 'history',
      title: 'No sessions logged yet',
      hint: 'Finish or log a workout and it will show up here.',
    }}
    renderItem={log => <LogRow log={log} />}
  />
);

export default History;
