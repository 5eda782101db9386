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
      onLoad={() => onReady()}
      onError={() => onError()}
      style={style}
    />
  );
};

export default VideoPlayer;
