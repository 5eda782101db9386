import {toDataUrl} from '../../../src/services/device/dataUrl';
import type {Share} from '../../../src/services/device/types';

export const share: Share = {
  async text(message) {
    console.info(`A phone would share: ${message}`);
  },

  async file({name, mimeType, content}) {
    const link = document.createElement('a');
    link.href = toDataUrl(mimeType, content);
    link.download = name;
    link.click();
  },
};
