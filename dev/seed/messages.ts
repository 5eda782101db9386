import type {Context} from '../../functions/src/core/context';

export async function seedMessages(_context: Context): Promise<void> {}
