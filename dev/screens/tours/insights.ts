import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

async function scrollToTop(phone: Phone, heading: string): Promise<void> {
  await phone.page
    .getByRole('heading', {name: heading})
    .evaluate(element => element.scrollIntoView());
}

export default async function (phone: Phone): Promise<void> {
  await phone.signIn(logins.staff.email);
  await phone.openSection('Staff console');
  await phone.press('Insights');
  await phone.see('What to add');
  await phone.shot('insights');
  await scrollToTop(phone, 'What to drop');
  await phone.shot('insights-advice');

  await phone.press('By class');
  await phone.shot('insights-by-class');
  await phone.press('By time');
  await phone.shot('insights-by-time');
  await phone.press('No-shows');
  await scrollToTop(phone, 'By starting hour');
  await phone.shot('insights-by-hour');

  await phone.press('By class');
  await phone.setOffline(true);
  await phone.shot('insights-offline');
}
