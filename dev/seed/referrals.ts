import type {Context} from '../../functions/src/core/context';

export async function seedReferrals(_context: Context): Promise<void> {}
