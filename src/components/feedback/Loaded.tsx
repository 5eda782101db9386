import type {ReactNode} from 'react';
import {useOnline} from '../../hooks/data/useOnline';
import type {Loadable} from '../../utils/loadable';
import InlineError from './InlineError';
import Pending from './Pending';

interface LoadedProps<Value> {
  source: Loadable<Value>;
  children(value: Value): ReactNode;
}

/** Draws data once it has come, and says so when it could not be refreshed. */
const Loaded = <Value,>({source, children}: LoadedProps<Value>) => {
  const online = useOnline();
  if (source.data === undefined) {
    return <Pending source={source} />;
  }
  return (
    <>
      {online && <InlineError error={source.error} onRetry={source.refetch} />}
      {children(source.data)}
    </>
  );
};

export default Loaded;
