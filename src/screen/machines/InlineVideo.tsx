import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Card, EmptyState} from '../../components';
import {useDevice} from '../../core/dependencies';
import {useOnline} from '../../hooks/data/useOnline';
import {useIsInView} from '../../hooks/useIsInView';
import {usePalette} from '../../utils/palette';
import {radius} from '../../utils/spacing';

interface InlineVideoProps {
  url: string;
}

const InlineVideo = ({url}: InlineVideoProps) => {
  const {VideoPlayer} = useDevice();
  const palette = usePalette();
  const online = useOnline();
  const inView = useIsInView();
  const [state, setState] = useState<'loading' | 'ready' | 'failed'>('loading');
  // Leaving pauses the video, and only its play button starts it again. Resuming
  // by itself would be a guess: phones report buffering as they do a pause.
  const [paused, setPaused] = useState(false);
  if (!inView && !paused) {
    setPaused(true);
  }

  if (!online && state !== 'ready') {
    return (
      <Card>
        <EmptyState
          icon="video-off-outline"
          title="The video needs a connection"
          hint="You can watch it when you are back online."
        />
      </Card>
    );
  }
  if (state === 'failed') {
    return (
      <Card>
        <EmptyState
          icon="video-off-outline"
          title="The video could not be played"
          hint="The signal may be weak, or the link may be broken."
          action={{label: 'Try again', onPress: () => setState('loading')}}
        />
      </Card>
    );
  }
  return (
    <View style={[styles.screen, {backgroundColor: palette.header}]}>
      <VideoPlayer
        url={url}
        paused={paused}
        onPlay={() => setPaused(false)}
        onReady={() => setState('ready')}
        onError={() => setState('failed')}
        style={StyleSheet.absoluteFill}
      />
      {state === 'loading' && (
        <ActivityIndicator
          aria-label="Loading video"
          size="large"
          color={palette.onHero}
        />
      )}
    </View>
  );
};

export default InlineVideo;

const styles = StyleSheet.create({
  screen: {
    aspectRatio: 16 / 9,
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
