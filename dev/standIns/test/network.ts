import type {Network} from '../../../src/services/device/types';

export interface TestNetwork extends Network {
  setOnline(online: boolean): void;
}

export function createTestNetwork(): TestNetwork {
  const listeners = new Set<(online: boolean) => void>();
  let isOnline = true;

  return {
    setOnline(online) {
      isOnline = online;
      listeners.forEach(listener => listener(online));
    },

    subscribe(onChange) {
      listeners.add(onChange);
      onChange(isOnline);
      return () => {
        listeners.delete(onChange);
      };
    },
  };
}
