import type {Device} from '../../src/services/device/types';
import {VIDEO_HOST} from '../preview/address';

/** A player that gets the seed's videos from the preview, with no internet. */
export function withVideoHost(
  Player: Device['VideoPlayer'],
  previewUrl: string,
): Device['VideoPlayer'] {
  return ({url, ...props}) => (
    <Player {...props} url={url.replace(VIDEO_HOST, previewUrl)} />
  );
}
