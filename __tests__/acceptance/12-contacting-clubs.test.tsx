import {control, fill, openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenClub, givenHomeClub} from '../support/clubs';
import {givenMember, givenStaff} from '../support/people';

async function writeToRiversideAndOldTown() {
  const phone = await launchApp(await givenMember());
  await openSection('Contact a club');
  await press('Write a message');
  await press('Clubs');
  await press('Old Town');
  await press('Done');
  await fill('Subject', 'Towels');
  await fill('Message', 'Can I hire one?');
  await press('Send');
  await see('Message sent');
  await phone.quit();
}

test("a message to 2 clubs shows in both clubs' inboxes as sent", async () => {
  const clubs = [await givenHomeClub(), await givenClub({name: 'Old Town'})];

  await writeToRiversideAndOldTown();

  for (const club of clubs) {
    const phone = await launchApp(await givenStaff({club}));
    await openSection('Staff console');
    await press('Messages, 1 new');
    expect(await control('Towels')).toHaveTextContent(/Lena Martin.*Sent/);
    await phone.quit();
  }
});
