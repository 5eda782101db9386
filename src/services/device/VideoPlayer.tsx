import {useMemo} from 'react';
import Video from 'react-native-video';
import type {VideoPlayerProps} from './types';

const VideoPlayer = ({
  url,
  paused,
  onPlay,
  onReady,
  onError,
  style,
}: VideoPlayerProps) => {
  const source = useMemo(() => ({uri: url}), [url]);

  return (
    <Video
      source={source}
      paused={paused}
      controls
      resizeMode="contain"
      onPlaybackStateChanged={({isPlaying}) => {
        if (isPlaying) {
          onPlay();
        }
      }}
      // These leave the member's own music playing, on iOS and on Android.
      mixWithOthers="mix"
      disableFocus
      onLoad={() => onReady()}
      onError={() => onError()}
      style={style}
    />
  );
};

export default VideoPlayer;
