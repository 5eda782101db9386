import type {MachineCategory} from '../domain/machines/machine';

export const CATEGORY_NAMES: Record<MachineCategory, string> = {
  strength: 'Strength',
  cardio: 'Cardio',
};
