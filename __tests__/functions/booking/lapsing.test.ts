import {alternativesAmong} from '../../../src/domain/booking/alternatives';
import {MINUTE} from '../../../src/domain/time';
import {givenDeskFor} from '../../support/desk';
import {givenMember} from '../../support/people';
import {now, setNow} from '../../support/server';
import {givenFullSession, givenSession} from '../../support/sessions';

let member, yoga, spin;

beforeEach(async () => {
  member = await givenMember();
  yoga = await givenFullSession({name: 'Yoga'});
  spin = await givenSession({
    name: 'Spin',
    startsAt: yoga.startsAt + 15 * MINUTE,
  });
  await member.book(yoga);
});

test('a waitlist place blocks an overlapping class until its start', async () => {
  setNow(yoga.startsAt - 1);

  await expect(member.book(spin)).rejects.toMatchObject({code: 'overlap'});
});

test('a spot gained from the waitlist still blocks it after the start', async () => {
  await yoga.holder.cancel(yoga);
  setNow(yoga.startsAt);

  await expect(member.book(spin)).rejects.toMatchObject({code: 'overlap'});
});

describe('a member who is still waiting at the start', () => {
  beforeEach(() => setNow(yoga.startsAt));

  test('can book an overlapping class', async () => {
    expect(await member.book(spin)).toMatchObject({state: 'booked'});
  });

  test('can walk in to an overlapping class', async () => {
    const started = await givenSession({startsAt: yoga.startsAt});
    const desk = await givenDeskFor(started);

    await desk.addWalkIn(member);

    expect(await member.bookingOf(started)).toMatchObject({state: 'attended'});
  });

  test('is offered an overlapping class as an alternative', async () => {
    const bookings = [await member.bookingOf(yoga)];

    expect(alternativesAmong([spin], spin, bookings, now())).toEqual([spin]);
  });

  test('cannot walk in after all once booked elsewhere', async () => {
    const desk = await givenDeskFor(yoga);
    await member.book(spin);
    await desk.cancel(yoga.holder);

    await expect(desk.addWalkIn(member)).rejects.toMatchObject({
      code: 'overlap',
    });
  });
});
