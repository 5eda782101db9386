import type {Context} from '../../functions/src/core/context';

export async function seedAssessments(_context: Context): Promise<void> {}
