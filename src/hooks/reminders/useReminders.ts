import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useMembership} from '../../core/account';
import {useDependencies} from '../../core/dependencies';
import type {Booking} from '../../domain/booking/booking';
import {reminderFor} from '../../domain/booking/reminder';
import type {Club} from '../../domain/clubs/club';
import {useOpenSession} from '../../navigation/useOpenSession';
import {liveUpcomingBookings} from '../../services/bookings';
import type {Reminder} from '../../services/device/types';
import {replaceReminders} from '../../services/reminders';
import {useLiveWhile} from '../data/useLive';
import {useReminderOptIn} from './useReminderOptIn';

function remindersAhead(bookings: Booking[], clubs: Club[]): Reminder[] {
  return bookings
    .flatMap(booking => {
      const club = clubs.find(({id}) => id === booking.clubId);
      return club && booking.state === 'booked'
        ? (reminderFor(booking, club) ?? [])
        : [];
    })
    .filter(({at}) => at > Date.now());
}

/** Keeps the phone's reminders in step with the bookings, and opens a tapped one. */
export function useReminders(): void {
  const {backend, device} = useDependencies();
  const {user, clubs} = useMembership();
  const openSession = useOpenSession();
  const {isKnown, enabled} = useReminderOptIn();
  const bookings = useLiveWhile(
    liveUpcomingBookings(backend, user.id),
    enabled,
  ).data;
  const {mutate: replace} = useMutation({
    mutationFn: (wanted: Reminder[]) =>
      replaceReminders(device.reminders, wanted),
    // One at a time, so that the latest list is the one that stays.
    scope: {id: 'reminders'},
  });

  useEffect(() => {
    if (enabled && bookings) {
      replace(remindersAhead(bookings, clubs));
    } else if (isKnown && !enabled) {
      replace([]);
    }
  }, [isKnown, enabled, bookings, clubs, replace]);

  useEffect(() => device.reminders.onOpen(openSession), [device, openSession]);
}
