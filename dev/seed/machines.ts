import type {Context} from '../../functions/src/core/context';

export async function seedMachines(
  _context: Context,
  _previewUrl: string,
): Promise<void> {}
