import type {Context} from '../../functions/src/core/context';

export async function seedWorkouts(_context: Context): Promise<void> {}
