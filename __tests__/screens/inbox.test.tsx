import {screen} from '@testing-library/react-native';
import {forgetMessages} from '../../functions/src/messages/forgetMessages';
import {control, fill, openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenMessage} from '../support/messages';
import {givenCoach, givenMember, givenStaff} from '../support/people';
import {server} from '../support/server';

let member, staff, message;
beforeEach(async () => {
  member = await givenMember();
  staff = await givenStaff();
  [message] = await givenMessage(member, {subject: 'Towels'});
  await launchApp(staff);
  await openSection('Staff console');
});

async function openTheMessage() {
  await press('Messages, 1 new');
  await press('Towels');
}

test('the badge counts a message as it arrives', async () => {
  await control('Messages, 1 new');

  await givenMessage(member);

  expect(await control('Messages, 2 new')).toBeVisible();
});

test('the inbox shows a message as it arrives', async () => {
  await press('Messages, 1 new');
  await see('Towels');

  await givenMessage(member, {subject: 'Lockers'});

  expect(await see('Lockers')).toBeVisible();
});

test('opening a message marks it read', async () => {
  await openTheMessage();

  await press('Back');

  expect(await see('Read')).toBeVisible();
});

test('the Unread tab leaves out what was read', async () => {
  await press('Messages, 1 new');
  await staff.call('markMessageRead', {id: message.id});

  await press('Unread');

  expect(await see('No unread messages')).toBeVisible();
});

test('a reply marks the message answered', async () => {
  await openTheMessage();

  await fill('Your reply', 'Yes, at the desk.');
  await press('Send reply');

  await see('Reply sent');
  expect(await see('Answered')).toBeVisible();
});

test("a colleague's reply shows without wiping what was typed", async () => {
  const colleague = await givenCoach();
  await openTheMessage();
  await fill('Your reply', 'I will check');

  await colleague.call('replyToMessage', {id: message.id, reply: 'Yes.'});

  expect(await see('Yes.')).toBeVisible();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue(
    'I will check',
  );
});

test("a former member's message has no name and takes no reply", async () => {
  await forgetMessages(server, member.id);

  await openTheMessage();

  expect(await see('Former member')).toBeVisible();
  expect(screen.queryByLabelText('Your reply')).toBeNull();
});
