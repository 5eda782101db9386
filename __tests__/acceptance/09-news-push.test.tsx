import {fill, openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenMember, givenStaff} from '../support/people';
import {allStored} from '../support/server';

async function publishWithPushOn() {
  const phone = await launchApp(await givenStaff());
  await openSection('Staff console');
  await press('News');
  await press('Write news');
  await fill('Title', 'Sauna closed');
  await fill('Text', 'It is back on Wednesday.');
  await press('Send a notification');
  await press('Publish and notify');
  await see('Notified');
  await phone.quit();
}

test('an opted-in member of the club is notified, and an opted-out one is not', async () => {
  const optedIn = await givenMember({pushOptIn: true});
  await givenMember({pushOptIn: false});

  await publishWithPushOn();

  expect(await allStored('notifications')).toMatchObject([
    {userId: optedIn.id, title: 'Riverside: Sauna closed'},
  ]);
});

test('the notification opens the full text', async () => {
  const member = await givenMember({pushOptIn: true});
  await publishWithPushOn();
  await launchApp(member);
  await press('Notifications, 1 new');

  await press('Riverside: Sauna closed');

  expect(await see('Sauna closed')).toBeVisible();
  expect(await see('It is back on Wednesday.')).toBeVisible();
});
