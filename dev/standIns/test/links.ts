import type {Links} from '../../../src/services/device/types';

export interface TestLinks extends Links {
  opened: string[];
  settingsOpened: boolean;
}

export function createTestLinks(): TestLinks {
  const links: TestLinks = {
    opened: [],
    settingsOpened: false,
    async open(url) {
      links.opened.push(url);
    },
    async openSettings() {
      links.settingsOpened = true;
    },
  };
  return links;
}
