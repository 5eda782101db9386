import type {Context} from '../../functions/src/core/context';

export async function seedDeals(_context: Context): Promise<void> {}
