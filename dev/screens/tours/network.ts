import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

async function tourClubs(phone: Phone): Promise<void> {
  await phone.press('Clubs');
  await phone.shot('clubs');
  await phone.fill('Name, city or postcode', 'Berlin');
  await phone.shot('clubs-empty');
  await phone.press('Clear search');

  await phone.press('New club');
  await phone.fill('Name', 'Harbour');
  await phone.fill('Contact e-mail', 'harbour@spotwell.test');
  await phone.fill('City', 'Marseille');
  await phone.fill('Short code', 'LYO');
  await phone.press('Save club');
  await phone.see('Riverside already uses this short code.');
  await phone.shot('club-editor-error');
  await phone.press('Back');
  await phone.press('Discard');

  await phone.press(/^Old Town/);
  await phone.shot('club-editor');
  await phone.press('Active');
  await phone.shot('club-editor-hours');
  await phone.press('Save club');
  await phone.see('Deactivate Old Town?');
  await phone.shot('club-deactivation');
  await phone.press('Not now');
  await phone.press('Active');
  await phone.press('Back');
  await phone.see('In the network');
  await phone.press('Back');
}

async function tourPeople(phone: Phone): Promise<void> {
  await phone.press('People');
  await phone.see('Noor Benali');
  await phone.shot('people');
  await phone.press(/^Noor Benali/);
  await phone.shot('role');
  await phone.press('Role');
  await phone.shot('role-choices');
  await phone.press('Staff');
  await phone.press('Save role');
  await phone.see('Take Noor Benali off coaching?');
  await phone.shot('role-warning');
  await phone.press('Not now');
  await phone.setOffline(true);
  await phone.see('Reconnect to finish this.');
  await phone.shot('role-offline');
}

export default async function (phone: Phone): Promise<void> {
  await phone.signIn(logins.admin.email);
  await phone.openSection('Network admin');
  await phone.shot('network');
  await tourClubs(phone);
  await tourPeople(phone);
}
