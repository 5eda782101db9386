import type {Loadable} from '../../utils/loadable';
import Card from '../content/Card';
import EmptyState from '../feedback/EmptyState';
import Pending from '../feedback/Pending';
import ScrollFrame from './ScrollFrame';

interface PendingFrameProps {
  title: string;
  source: Loadable<unknown>;
}

/** The screen of one thing that has not loaded, or is gone (its data is null). */
const PendingFrame = ({title, source}: PendingFrameProps) => (
  <ScrollFrame title={title}>
    <Card>
      {source.data === null ? (
        <EmptyState
          icon="help-circle-outline"
          title="This is no longer here"
          hint="It may have been removed."
        />
      ) : (
        <Pending source={source} />
      )}
    </Card>
  </ScrollFrame>
);

export default PendingFrame;
