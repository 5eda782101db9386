import fc from 'fast-check';
import {brokenRules} from '../../../dev/brokenRules';
import {sweep} from '../../../functions/src/sweep/sweep';
import {
  cancelSession,
  editSession,
} from '../../../src/domain/booking/sessionChanges';
import {Refusal} from '../../../src/domain/refusal';
import {HOUR, MINUTE} from '../../../src/domain/time';
import {givenClub} from '../../support/clubs';
import {givenMember} from '../../support/people';
import {now, resetServer, server, setNow} from '../../support/server';
import {givenSession} from '../../support/sessions';

// Few people and small classes, so that waitlists and the limit of 6 are met.
const MEMBERS = 4;
const SESSIONS = 8;
const START = Date.parse('2027-03-01T08:00Z');

const kinds = {
  book: 8,
  bookAll: 2,
  cancel: 6,
  resize: 2,
  move: 2,
  callOff: 1,
  waitAndSweep: 2,
  deleteAccount: 1,
};

const anyStep = fc.record({
  kind: fc.oneof(
    ...Object.entries(kinds).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind),
      weight,
    })),
  ),
  member: fc.nat(MEMBERS - 1),
  session: fc.nat(SESSIONS - 1),
  amount: fc.integer({min: 1, max: 4}),
});

function perform({kind, amount, ...picks}, members, sessions) {
  const member = members[picks.member];
  const session = sessions[picks.session];
  const change = apply =>
    server.rosters.change(session.id, {others: 'everyone', apply});
  const edit = changes =>
    change((roster, at) => editSession(roster, changes, at));

  const steps = {
    book: () => member.book(session),
    cancel: () => member.cancel(session),
    resize: () => edit({capacity: amount}),
    move: () =>
      edit({
        startsAt: now() + amount * HOUR,
        endsAt: now() + (amount + 1) * HOUR,
      }),
    callOff: () => change(cancelSession),
    deleteAccount: () => member.call('deleteAccount', {}),
    async bookAll() {
      for (const each of sessions) {
        await member.book(each).catch(allowRefusal);
      }
    },
    waitAndSweep() {
      setNow(now() + amount * 25 * MINUTE);
      return sweep(server);
    },
  };
  return steps[kind]().catch(allowRefusal);
}

function allowRefusal(error) {
  if (!(error instanceof Refusal)) {
    throw error;
  }
}

async function givenSmallClub() {
  await resetServer();
  setNow(START);
  const club = await givenClub();
  const members = Array.from({length: MEMBERS}, () => givenMember({club}));
  const sessions = Array.from({length: SESSIONS}, (_, index) =>
    givenSession({club, capacity: 1, startsAt: START + (index + 1) * HOUR}),
  );
  return [await Promise.all(members), await Promise.all(sessions)];
}

test.each([1, 2, 3])(
  'the booking rules hold after every step of random sequences (seed %i)',
  async seed => {
    const rulesHold = fc.asyncProperty(
      fc.array(anyStep, {minLength: 40, maxLength: 40}),
      async steps => {
        const [members, sessions] = await givenSmallClub();

        for (const step of steps) {
          setNow(now() + 1);
          await perform(step, members, sessions);

          expect(await brokenRules(server.db, now())).toEqual([]);
        }
      },
    );

    await fc.assert(rulesHold, {seed, numRuns: 3, endOnFailure: true});
  },
);
