import {InlineError} from '../../../components';
import {useWorkoutStore} from '../../../core/WorkoutStoreProvider';
import {Refusal} from '../../../domain/refusal';
import {useIsAtRisk} from '../../../hooks/workouts/useStored';
import {flushWorkoutStore} from '../../../services/workouts/phoneStore';

const NOT_STORED = new Refusal(
  'unexpected',
  "This phone couldn't store your latest changes, so closing Spotwell could lose them. Free up some space.",
);

const StorageWarning = () => {
  const store = useWorkoutStore();
  const {queue, drafts, runs} = store;
  const risks = [useIsAtRisk(queue), useIsAtRisk(drafts), useIsAtRisk(runs)];
  return (
    <InlineError
      error={risks.includes(true) ? NOT_STORED : null}
      onRetry={() => flushWorkoutStore(store)}
    />
  );
};

export default StorageWarning;
