import type {Clipboard} from '../../../src/services/device/types';

export const clipboard: Clipboard = {
  copy(text) {
    // A headless or unfocused browser refuses the clipboard.
    navigator.clipboard
      .writeText(text)
      .catch(() => console.info(`A phone would copy: ${text}`));
  },
};
