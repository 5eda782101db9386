import {waitFor} from '@testing-library/react-native';
import {
  control,
  fill,
  openSection,
  press,
  see,
  seeNo,
} from '../support/actions';
import {launchApp} from '../support/app';
import {givenMember, givenStaff} from '../support/people';
import {givenDiscount, givenReferral} from '../support/referrals';
import {server, stored} from '../support/server';

describe('a member', () => {
  async function openReferral(member) {
    const phone = await launchApp(member);
    await openSection('Refer a friend');
    return phone;
  }

  test('shares their code', async () => {
    const {device} = await openReferral(
      await givenMember({referralCode: 'GYM4PKAA'}),
    );

    await press('Share my code');

    await waitFor(() =>
      expect(device.share.texts).toEqual([expect.stringContaining('GYM4PKAA')]),
    );
  });

  test('copies their code', async () => {
    const {device} = await openReferral(
      await givenMember({referralCode: 'GYM4PKAA'}),
    );

    await press('Copy code GYM4PKAA');

    expect(device.clipboard.copied).toEqual(['GYM4PKAA']);
  });

  test('sees a waiting friend become rewarded', async () => {
    const referrer = await givenMember();
    const {id} = await givenReferral({referrer});
    const staff = await givenStaff();
    await openReferral(referrer);
    await see('Waiting to join');

    await staff.call('confirmReferral', {referralId: id});

    expect(await see('Rewarded')).toBeVisible();
    expect(await see('Zoé L.')).toBeVisible();
  });

  test('sees no name for a friend who deleted their account', async () => {
    const referrer = await givenMember();
    await givenReferral({referrer, refereeName: null, state: 'rejected'});

    await openReferral(referrer);

    expect(await see('Former member')).toBeVisible();
  });

  test('finds an expired discount behind the three available ones', async () => {
    const owner = await givenMember();
    await Promise.all([1, 2, 3].map(() => givenDiscount({owner})));
    await givenDiscount({owner, expiresAt: '2026-06-30'});
    await openReferral(owner);

    await press('Show more discounts');

    expect(await see('Expired')).toBeVisible();
  });

  test('still sees their discount after a cold start offline', async () => {
    const owner = await givenMember();
    const discount = await givenDiscount({owner});
    const phone = await openReferral(owner);
    await phone.hasSaved(discount.id);

    phone.setOnline(false);
    await phone.restart();
    await openSection('Refer a friend');

    expect(await see('Available')).toBeVisible();
  });
});

describe('under Referrals, staff', () => {
  async function openReferrals(staff) {
    const phone = await launchApp(staff);
    await openSection('Staff console');
    await press(/^Referrals/);
    return phone;
  }

  test('reject a referral', async () => {
    const {id} = await givenReferral();
    await openReferrals(await givenStaff());

    await press('Reject');
    await press('Yes, reject');

    expect(await see('No referrals are waiting')).toBeVisible();
    expect(await stored('referrals', id)).toMatchObject({state: 'rejected'});
  });

  test('see a new referral arrive', async () => {
    await openReferrals(await givenStaff());
    await see('No referrals are waiting');

    await givenReferral();

    expect(await see('Zoé Lambert')).toBeVisible();
  });

  test('read why a confirmation was refused', async () => {
    const {refereeId} = await givenReferral();
    await openReferrals(await givenStaff());
    await press('Confirm');
    await server.db.doc(`allowances/${refereeId}`).delete();

    await press('Yes, confirm');

    expect(await see(/has deleted their account/)).toBeVisible();
  });

  test('leave their own referral to a colleague', async () => {
    const staff = await givenStaff();
    await givenReferral({referrer: staff});

    await openReferrals(staff);

    expect(await see(/a colleague has to decide it/)).toBeVisible();
    await seeNo('Confirm');
  });

  test('cannot confirm offline', async () => {
    await givenReferral();
    const phone = await openReferrals(await givenStaff());
    await see('Zoé Lambert');

    phone.setOnline(false);

    expect(await control('Confirm')).toBeDisabled();
  });
});

describe('under Discounts, staff', () => {
  async function lookUp(name, staff) {
    await launchApp(staff);
    await openSection('Staff console');
    await press('Discounts');
    await fill('Name, phone or e-mail', name);
    await press(name);
  }

  test("find a member's discount and mark it as used", async () => {
    const {id} = await givenDiscount();
    const staff = await givenStaff();
    await lookUp('Lena Martin', staff);

    await press('Mark as used');
    await press('Yes, mark as used');

    expect(await see('Used')).toBeVisible();
    expect(await stored('discounts', id)).toMatchObject({usedBy: staff.id});
  });

  test('cannot mark an expired discount', async () => {
    await givenDiscount({expiresAt: '2026-06-30'});

    await lookUp('Lena Martin', await givenStaff());

    expect(await see('Expired')).toBeVisible();
    await seeNo('Mark as used');
  });

  test('leave their own discount to a colleague', async () => {
    const staff = await givenStaff();
    await givenDiscount({owner: staff});

    await lookUp('Sam Laurent', staff);

    expect(await see(/a colleague has to mark it/)).toBeVisible();
    await seeNo('Mark as used');
  });
});
