import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

async function browseDeals(phone: Phone): Promise<void> {
  await phone.openSection('Deals');
  await phone.press(/^Reveal code for 20% off/);
  await phone.shot('deals');
  await phone.setOffline(true);
  await phone.press('Gear');
  await phone.shot('deals-filtered-offline');
  await phone.setOffline(false);
}

async function managePartners(phone: Phone): Promise<void> {
  await phone.press('Partners');
  await phone.shot('partners');
  await phone.press('Remove Green Bowl');
  await phone.shot('partners-remove');
  await phone.press('Keep it');
  await phone.press('New partner');
  await phone.fill('Name', 'green bowl');
  await phone.press('Food');
  await phone.press('Save partner');
  await phone.see('Another partner already has this name.');
  await phone.shot('partner-editor-error');
  await phone.press('Back');
  await phone.press('Discard');
  await phone.see('All partners');
  await phone.press('Back');
}

async function manageDeals(phone: Phone): Promise<void> {
  await phone.press('Deals');
  await phone.see('Running and upcoming');
  await phone.shot('deals-manage');
  await phone.press(/^First sports massage/);
  await phone.shot('deal-editor');
  await phone.press('Clubs');
  await phone.shot('deal-editor-clubs');
  await phone.press('Done');
  await phone.press('Back');
  await phone.press('Ended');
  await phone.shot('deals-ended');
  await phone.press('Remove 10% off meal plans');
  await phone.press('Yes, remove');
  await phone.see('No ended deals');
  await phone.shot('deals-ended-empty');
  await phone.press('New deal');
  await phone.press('Save deal');
  await phone.see('Choose a partner.');
  await phone.shot('deal-editor-error');
}

export default async function (phone: Phone): Promise<void> {
  await phone.signIn(logins.member.email);
  await browseDeals(phone);
  await phone.signOut();

  await phone.signIn(logins.admin.email);
  await phone.openSection('Network admin');
  await managePartners(phone);
  await manageDeals(phone);
}
