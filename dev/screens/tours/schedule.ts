import {addDays, dateAt, formatDate} from '../../../src/domain/time';
import {clubs} from '../../seed/clubs';
import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

const DAYS_AHEAD = 5;
const today = dateAt(Date.now(), clubs.riverside.timeZone);
const firstDay = addDays(today, DAYS_AHEAD);

async function addAClass(phone: Phone): Promise<void> {
  await phone.press('Classes');
  await phone.shot('classes');
  await phone.press('Remove Stretch');
  await phone.shot('class-remove-question');
  await phone.press('Keep it');
  await phone.press('Archived');
  await phone.shot('classes-empty');
  await phone.press('New class');
  await phone.fill('Name', 'Stretch');
  await phone.fill(
    'Description (optional)',
    'Controlled floor work for a strong back.',
  );
  await phone.press('Indigo');
  await phone.press('Save class');
  await phone.see('already has a class');
  await phone.shot('class-editor-error');
  await phone.fill('Name', 'Mat Pilates');
  await phone.press('Save class');
  await phone.press(/Class saved/);
  await phone.press('Back');
}

async function planIt(phone: Phone): Promise<void> {
  await phone.press('Sessions');
  await phone.press(formatDate(firstDay, 'dddd D MMMM'));
  await phone.shot('sessions');
  await phone.press('New session');
  await phone.press('Class');
  await phone.press('Mat Pilates');
  await phone.pickDateTime('Start time', '18:00');
  await phone.press(formatDate(firstDay, 'ddd'));
  await phone.press(formatDate(addDays(firstDay, 1), 'ddd'));
  await phone.pickDateTime('Until', addDays(firstDay, 27));
  await phone.shot('new-session');
  await phone.press('Coach');
  await phone.press('Inès Roux');
  await phone.fill('Room', 'Loft');
  await phone.fill('Capacity', '201');
  await phone.press('Add 8 sessions');
  await phone.shot('new-session-error');
  await phone.fill('Capacity', '14');
  await phone.press('Add 8 sessions');
  await phone.see('Save anyway');
  await phone.shot('new-session-clashes');
  await phone.press('Save anyway');
  await phone.press(/8 sessions added/);
}

async function cancelIt(phone: Phone): Promise<void> {
  await phone.press('Edit Mat Pilates at 18:00');
  await phone.press(/^This and later \w+days$/);
  await phone.shot('session-editor-weekday');
  await phone.press('This and later ones');
  await phone.see('7 later sessions');
  await phone.shot('session-editor');
  await phone.press('Cancel this and later ones');
  await phone.shot('session-cancel-question');
  await phone.press('Yes, cancel');
  await phone.see('Mat Pilates is cancelled');
  await phone.shot('session-editor-cancelled');
  await phone.press('Done');
  await phone.see(/^Cancelled$/);
}

export default async function (phone: Phone): Promise<void> {
  await phone.signIn(logins.staff.email);
  await phone.openSection('Staff console');
  await addAClass(phone);
  await planIt(phone);
  await cancelIt(phone);
  await phone.setOffline(true);
  await phone.shot('sessions-offline');
}
