import {screen} from '@testing-library/react-native';
import {control, fill, openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenClub, givenHomeClub} from '../support/clubs';
import {givenMessage, givenMessages} from '../support/messages';
import {givenMember, givenStaff} from '../support/people';

let member;
beforeEach(async () => {
  member = await givenMember();
});

async function writeAMessage() {
  const phone = await launchApp(member);
  await openSection('Contact a club');
  await press('Write a message');
  await fill('Subject', 'Lockers');
  await fill('Message', 'Do I need a padlock?');
  return phone;
}

test('a new message goes to the home club, and is listed as sent', async () => {
  await writeAMessage();

  await press('Send');

  expect(await screen.findByLabelText('Riverside: Sent')).toBeVisible();
});

test('offline, Send is disabled', async () => {
  const phone = await writeAMessage();

  phone.setOnline(false);

  expect(await control('Send')).toBeDisabled();
});

test('a failed send says why and keeps the text', async () => {
  await givenMessages(member, 20);
  await writeAMessage();

  await press('Send');

  expect(await see(/You can send 20 messages a day/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'Do I need a padlock?',
  );
});

test("a sent message follows each club's own state and reply", async () => {
  const staff = await givenStaff();
  const clubs = [await givenHomeClub(), await givenClub({name: 'Old Town'})];
  const [{id}] = await givenMessage(member, {clubs});
  await launchApp(member);
  await openSection('Contact a club');
  await screen.findByLabelText('Riverside: Sent');

  await staff.call('replyToMessage', {id, reply: 'Yes, at the desk.'});

  expect(await see('Yes, at the desk.')).toBeVisible();
  expect(screen.getByLabelText('Riverside: Answered')).toBeVisible();
  expect(screen.getByLabelText('Old Town: Sent')).toBeVisible();
});

test('a long sent message unfolds in full', async () => {
  await givenMessage(member, {body: `${'More towels. '.repeat(30)}Thanks!`});
  await launchApp(member);
  await openSection('Contact a club');

  await press('Show all of Towels');

  expect(await see(/Thanks!$/)).toBeVisible();
});
