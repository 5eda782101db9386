import type {Links} from '../../../src/services/device/types';

export const links: Links = {
  async open(url) {
    window.open(url, '_blank', 'noopener');
  },

  async openSettings() {
    console.info('A phone would open its settings for Spotwell.');
  },
};
