import type {Share, SharedFile} from '../../../src/services/device/types';

export interface TestShare extends Share {
  texts: string[];
  files: SharedFile[];
}

export function createTestShare(): TestShare {
  const texts: string[] = [];
  const files: SharedFile[] = [];

  return {
    texts,
    files,
    async text(message) {
      texts.push(message);
    },
    async file(file) {
      files.push(file);
    },
  };
}
