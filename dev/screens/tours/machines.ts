import type {CameraPermission} from '../../../src/services/device/types';
import {VIDEO_HOST} from '../../preview/address';
import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

async function openScanner(phone: Phone, permission: CameraPermission) {
  await phone.page.evaluate(
    camera => history.replaceState(null, '', `?camera=${camera}`),
    permission,
  );
  await phone.press('Scan machine');
}

/** Proves that the clip plays, and holds it still for a picture. */
async function watchAMoment({page}: Phone) {
  await page.waitForFunction(
    () => (document.querySelector('video')?.currentTime ?? 0) > 0.5,
  );
  await page.evaluate(() => document.querySelector('video')?.pause());
}

async function scanAsAMember(phone: Phone) {
  await phone.signIn(logins.member.email);
  await openScanner(phone, 'blocked');
  await phone.fill('Machine code', 'leg press');
  await phone.press('Open machine');
  await phone.shot('scan-blocked');
  await phone.press('Back');

  await openScanner(phone, 'notAsked');
  await phone.shot('scan-not-asked');
  await phone.press('Continue');
  await phone.shot('scan');
  await phone.scan('https://example.com');
  await phone.shot('scan-not-a-label');
  await phone.scan('M-LYO-99');
  await phone.see('No machine has the code');
  await phone.shot('machine-not-found');
  await phone.press('Try another code');
  await phone.scan('M-LYO-1');
  await watchAMoment(phone);
  await phone.shot('machine');
  await phone.press('Back');

  await phone.setOffline(true);
  await phone.scan('M-LYO-2');
  await phone.shot('machine-offline');
  await phone.setOffline(false);
  await watchAMoment(phone);
  await phone.press('Back');
  await phone.press('Back');
  await phone.signOut();
}

async function editAsStaff(phone: Phone) {
  await phone.signIn(logins.staff.email);
  await phone.openSection('Staff console');
  await phone.press('Machines');
  await phone.shot('machines');
  await phone.press('Retired');
  await phone.shot('machines-none-retired');
  await phone.press('In use');

  await phone.press('New machine');
  await phone.fill('Video link (optional)', `${VIDEO_HOST}/missing.mp4`);
  await phone.press('Preview video');
  await phone.see('The video could not be played');
  await phone.press('Add machine');
  await phone.shot('machine-new-errors');
  await phone.fill('Name', 'Stair climber');
  await phone.press('Category');
  await phone.press('Cardio');
  await phone.fill('Video link (optional)', 'https://youtu.be/stair-climber');
  await phone.press('Preview video');
  await phone.shot('machine-new-youtube');
  await phone.fill('Video link (optional)', `${VIDEO_HOST}/cardio.mp4`);
  await phone.press('Preview video');
  await watchAMoment(phone);
  await phone.shot('machine-new');
  await phone.press('Add machine');

  await phone.press(/Stair climber/);
  await phone.press('Retire machine');
  await phone.shot('machine-retire-question');
  await phone.press('Yes, retire');
  await phone.see('This machine is retired');
  await phone.shot('machine-edit');
}

export default async function (phone: Phone): Promise<void> {
  await scanAsAMember(phone);
  await editAsStaff(phone);
}
