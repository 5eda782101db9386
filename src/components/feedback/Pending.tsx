import {useOnline} from '../../hooks/data/useOnline';
import type {Loadable} from '../../utils/loadable';
import EmptyState from './EmptyState';
import InlineError from './InlineError';
import Skeleton from './Skeleton';

interface PendingProps {
  source: Omit<Loadable<unknown>, 'data'>;
}

/** Stands in for data that has not come: offline, failed or on its way. */
const Pending = ({source}: PendingProps) => {
  if (!useOnline()) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Not saved on this phone"
        hint="It will load when you are back online."
      />
    );
  }
  return source.error ? (
    <InlineError error={source.error} onRetry={source.refetch} />
  ) : (
    <Skeleton />
  );
};

export default Pending;
