import type {Clipboard} from '../../../src/services/device/types';

export interface TestClipboard extends Clipboard {
  copied: string[];
}

export function createTestClipboard(): TestClipboard {
  const copied: string[] = [];

  return {
    copied,
    copy(text) {
      copied.push(text);
    },
  };
}
