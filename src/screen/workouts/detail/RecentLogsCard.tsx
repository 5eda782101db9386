import {Card, EmptyState, LoadedRows} from '../../../components';
import type {WorkoutLog} from '../../../domain/workouts/log';
import type {LoadableList} from '../../../utils/loadable';
import LogRow from '../history/LogRow';

interface RecentLogsCardProps {
  logs: LoadableList<WorkoutLog>;
}

const RecentLogsCard = ({logs}: RecentLogsCardProps) => (
  <Card title={logs.data?.length === 0 ? undefined : 'Latest sessions'}>
    <LoadedRows
      source={logs}
      empty={
        <EmptyState
          icon="history"
          title="No sessions logged yet"
          hint="Finish this workout and it will show up here."
        />
      }
      renderItem={log => <LogRow log={log} />}
    />
  </Card>
);

export default RecentLogsCard;
