import {useMutation} from '@tanstack/react-query';
import {Button, Card, EmptyState, InlineError} from '../../components';
import {useDevice} from '../../core/dependencies';
import {videoSiteOf} from '../../domain/machines/videoLink';
import {Refusal} from '../../domain/refusal';
import InlineVideo from './InlineVideo';

const CANNOT_OPEN = new Refusal(
  'invalid',
  'No app on this phone can open the video.',
);

interface MachineVideoProps {
  url: string;
}

/** Plays a video file in place. A video site's page opens outside the app. */
const MachineVideo = ({url}: MachineVideoProps) => {
  const {links} = useDevice();
  const opening = useMutation({mutationFn: () => links.open(url)});
  const site = videoSiteOf(url);

  if (!site) {
    return <InlineVideo key={url} url={url} />;
  }
  return (
    <Card>
      <EmptyState
        icon="play-circle-outline"
        title="See how it is done"
        hint="This video opens outside Spotwell."
      />
      {opening.isError && <InlineError error={CANNOT_OPEN} />}
      <Button
        label={`Watch on ${site}`}
        icon="open-in-new"
        look="outlined"
        onPress={opening.mutate}
      />
    </Card>
  );
};

export default MachineVideo;
