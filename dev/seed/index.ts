import type {App} from 'firebase-admin/app';
import {createContext} from '../../functions/src/core/context';
import {seedAssessments} from './assessments';
import {seedTimetable} from './bookings';
import {seedClubs} from './clubs';
import {seedDeals} from './deals';
import {seedDesk} from './desk';
import {seedMachines} from './machines';
import {seedMessages} from './messages';
import {seedNews} from './news';
import {seedPeople} from './people';
import {seedReferrals} from './referrals';
import {seedWorkouts} from './workouts';

/** Fills empty emulators with a small network, dated from today. */
export async function seed(app: App): Promise<void> {
  const context = createContext(app);
  await seedClubs(context.db);
  await seedPeople(context);
  await seedTimetable(context.db, context.clock());
  await seedAssessments(context);
  await seedDeals(context);
  await seedDesk(context);
  await seedMachines(context);
  await seedMessages(context);
  await seedNews(context);
  await seedReferrals(context);
  await seedWorkouts(context);
}
