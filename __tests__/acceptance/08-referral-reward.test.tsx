import {PASSWORD} from '../../dev/seed/logins';
import {addMonths, dateAt, formatDate} from '../../src/domain/time';
import {fill, openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenMember, givenStaff} from '../support/people';
import {now} from '../support/server';

async function signUpAtRiverside(referralCode) {
  const phone = await launchApp();
  await press('Create an account');
  await fill('First name', 'Zoé');
  await fill('Last name', 'Lambert');
  await fill('Phone', '06 12 34 56 78');
  await fill('E-mail', 'zoe@spotwell.test');
  await fill('Password', PASSWORD);
  await fill('Referral code', referralCode);
  await press('Create account');
  await press('Riverside');
  await see('No bookings yet');
  await phone.quit();
}

async function confirmAtTheDesk(staff) {
  const phone = await launchApp(staff);
  await openSection('Staff console');
  await press('Referrals, 1 new');
  await see('Zoé Lambert');
  await press('Confirm');
  await press('Yes, confirm');
  await see('Referral confirmed');
  await phone.quit();
}

test('after a sign-up with their code is confirmed, the referrer has 10% off for 6 months', async () => {
  const referrer = await givenMember({referralCode: 'GYM4PKAA'});
  const expiry = addMonths(dateAt(now(), 'Europe/Paris'), 6);

  await signUpAtRiverside('GYM4PKAA');
  await confirmAtTheDesk(await givenStaff());
  await launchApp(referrer);
  await openSection('Refer a friend');

  expect(await see('10% off')).toBeVisible();
  expect(await see('Available')).toBeVisible();
  expect(
    await see(`Valid until ${formatDate(expiry, 'D MMMM YYYY')}`),
  ).toBeVisible();
});
