import type {Context} from '../../functions/src/core/context';

export async function seedNews(_context: Context): Promise<void> {}
