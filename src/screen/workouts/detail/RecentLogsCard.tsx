import {Card, EmptyState, Loaded, Rows} from '../../../components';
import type {WorkoutLog} from '../../../domain/workouts/log';
import type {LoadableList} from '../../../utils/loadable';
import LogRow from '../history/LogRow';

interface RecentLogsCardProps {
  logs: LoadableList<WorkoutLog>;
}

const RecentLogsCard = ({logs}: RecentLogsCardProps) => (
  <Card title={logs.data?.length === 0 ? undefined : 'Latest sessions'}>
    <Loaded source={logs}>
      {items =>
        items.length === 0 ? (
          <EmptyState
            icon="history"
            title="No sessions logged yet"
            hint="Finish this workout and it will show up here."
          />
        ) : (
          <Rows items={items} renderItem={log => <LogRow log={log} />} />
        )
      }
    </Loaded>
  </Card>
);

export default RecentLogsCard;
