import {stored} from './server';
import {givenClassType, givenSession, inDays} from './sessions';

/** One weekly repeat of Cycle 45 at 18:00, on each of so many days from today. */
export async function givenSeries(days, details = {}) {
  const classType = await givenClassType();
  return Promise.all(
    days.map(day =>
      givenSession({
        classType,
        seriesId: classType.id,
        startsAt: inDays(day),
        ...details,
      }),
    ),
  );
}

/** What each of the sessions now holds in one field. */
export function storedValues(sessions, field) {
  return Promise.all(
    sessions.map(async ({id}) => (await stored('sessions', id))[field]),
  );
}
