import type {App} from 'firebase-admin/app';
import {createContext} from '../../functions/src/core/context';
import {seedTimetable} from './bookings';
import {seedClubs} from './clubs';
import {seedPeople} from './people';

/** Fills empty emulators with a small network, dated from today. */
export async function seed(app: App, _previewUrl: string): Promise<void> {
  const context = createContext(app);
  await seedClubs(context.db);
  await seedPeople(context);
  await seedTimetable(context.db, context.clock());
}
