import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

async function writeToTwoClubs(phone: Phone): Promise<void> {
  await phone.signIn(logins.member.email);
  await phone.openSection('Contact a club');
  await phone.press('Write a message');
  await phone.press('Send');
  await phone.shot('message-new-errors');
  await phone.press('Clubs');
  await phone.press('République');
  await phone.shot('message-clubs');
  await phone.press('Done');
  await phone.fill('Subject', 'Towels');
  await phone.fill(
    'Message',
    'I am travelling light next week. Can I hire a towel at the desk?',
  );
  await phone.setOffline(true);
  await phone.shot('message-new-offline');
  await phone.setOffline(false);
  await phone.press('Send');
  await phone.see('Message sent');
  await phone.see('Just now');
  await phone.shot('messages');
  await phone.signOut();
}

async function answerFromTheInbox(phone: Phone): Promise<void> {
  await phone.signIn(logins.staff.email);
  await phone.openSection('Contact a club');
  await phone.shot('messages-empty');
  await phone.openSection('Staff console');
  await phone.press(/^Messages, /);
  await phone.shot('inbox');
  await phone.press(/Yoga before work/);
  await phone.shot('inbox-answered');
  await phone.press('Back');
  await phone.press(/Locker 42/);
  await phone.shot('inbox-former-member');
  await phone.press('Back');
  await phone.press(/Towels/);
  await phone.fill('Your reply', 'Yes, and they are free for members.');
  await phone.shot('inbox-reply');
  await phone.press('Send reply');
  await phone.see('Reply sent');
}

export default async function (phone: Phone): Promise<void> {
  await writeToTwoClubs(phone);
  await answerFromTheInbox(phone);
}
