import {useEffect} from 'react';
import type {ComponentType} from 'react';
import {View} from 'react-native';
import type {VideoPlayerProps} from '../../../src/services/device/types';

export interface TestVideo {
  /** Labelled "Video player", with its URL as its accessibility value. */
  Player: ComponentType<VideoPlayerProps>;
  load(): void;
  fail(): void;
  /** The player's own controls. */
  pressPlay(): void;
  pressPause(): void;
  isPlaying(): boolean;
}

export function createTestVideo(): TestVideo {
  const mounted = new Set<VideoPlayerProps>();
  let playing = false;

  const Player = (props: VideoPlayerProps) => {
    useEffect(() => {
      mounted.add(props);
      return () => {
        mounted.delete(props);
      };
    }, [props]);

    useEffect(() => {
      playing = !props.paused;
    }, [props.paused]);

    return (
      <View
        accessibilityLabel="Video player"
        accessibilityValue={{text: props.url}}
        style={props.style}
      />
    );
  };

  return {
    Player,
    load: () => mounted.forEach(player => player.onReady()),
    fail: () => mounted.forEach(player => player.onError()),
    pressPlay() {
      playing = true;
      mounted.forEach(player => player.onPlay());
    },
    pressPause() {
      playing = false;
    },
    isPlaying: () => mounted.size > 0 && playing,
  };
}
