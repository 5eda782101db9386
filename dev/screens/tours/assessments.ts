import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

async function bookFirstAssessment(phone: Phone): Promise<void> {
  await phone.signIn(logins.friend.email);
  await phone.openSection('Assessments');
  await phone.shot('assessments-empty');
  await phone.press('Book an assessment');
  // Days away: in the evening, it is too late to cancel tomorrow morning's.
  await phone.press(/at 15:40 with Marco$/);
  await phone.shot('assessments-open-slots');
  await phone.press('Book');
  await phone.see('Assessment booked');
  await phone.shot('assessments-booked');
  await phone.press('Cancel assessment');
  await phone.shot('assessments-cancel-question');
  await phone.press('Keep my slot');
  await phone.setOffline(true);
  await phone.press('See open slots');
  await phone.shot('assessments-offline');
}

export default async function (phone: Phone): Promise<void> {
  await phone.signIn(logins.member.email);
  await phone.openSection('Assessments');
  await phone.shot('assessments');
  await phone.page.getByText('71.4 kg').scrollIntoViewIfNeeded();
  await phone.shot('assessments-weight');
  await phone.press('Details of the latest result');
  await phone.shot('assessments-result');
  await phone.press('Back');
  await phone.signOut();

  await bookFirstAssessment(phone);
}
