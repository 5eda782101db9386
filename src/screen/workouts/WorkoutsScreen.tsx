import {useState} from 'react';
import {Tabs} from '../../components';
import {useHistory} from '../../hooks/workouts/useLogs';
import History from './history/History';
import WorkoutList from './list/WorkoutList';
import SyncProblems from './sync/SyncProblems';

const TABS = ['My workouts', 'History'] as const;

const WorkoutsScreen = () => {
  const [tab, setTab] = useState<(typeof TABS)[number]>('My workouts');
  const history = useHistory();
  const above = (
    <>
      <Tabs labels={TABS} selected={tab} onSelect={setTab} />
      <SyncProblems />
    </>
  );

  return tab === 'History' ? (
    <History above={above} logs={history} />
  ) : (
    <WorkoutList above={above} recentLogs={history.data ?? []} />
  );
};

export default WorkoutsScreen;
