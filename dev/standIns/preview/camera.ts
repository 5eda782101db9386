import type {Camera} from '../../../src/services/device/types';
import Scanner from './Scanner';

export const camera: Camera = {
  getPermission: () => 'granted',
  requestPermission: async () => 'granted',
  Scanner,
};
