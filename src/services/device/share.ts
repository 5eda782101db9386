import NativeShare from 'react-native-share';
import {toDataUrl} from './dataUrl';
import type {Share} from './types';

export const share: Share = {
  async text(message) {
    await NativeShare.open({message, failOnCancel: false});
  },

  async file({name, mimeType, content}) {
    await NativeShare.open({
      // The plural options keep the name as given on both platforms.
      urls: [toDataUrl(mimeType, content)],
      // A slash would be read as a folder that does not exist.
      filenames: [name.replace(/\//g, '-')],
      type: mimeType,
      // The library's Android file provider exposes only the internal cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
