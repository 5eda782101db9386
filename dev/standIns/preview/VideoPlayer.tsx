import {useEffect, useRef} from 'react';
import type {CSSProperties} from 'react';
import {View} from 'react-native';
import type {VideoPlayerProps} from '../../../src/services/device/types';
import {withVideoHost} from '../withVideoHost';

const VideoPlayer = ({
  url,
  paused,
  onPlay,
  onReady,
  onError,
  style,
}: VideoPlayerProps) => {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (paused) {
      video.current?.pause();
    } else {
      // A broken link also fires the error event, which is the one reported.
      video.current?.play().catch(() => undefined);
    }
  }, [paused, url]);

  return (
    <View style={style}>
      <video
        ref={video}
        src={url}
        controls
        muted
        onPlay={() => onPlay()}
        onLoadedMetadata={() => onReady()}
        onError={() => onError()}
        style={fill}
      />
    </View>
  );
};

export default withVideoHost(VideoPlayer, location.origin);

const fill: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};
