import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

async function readTheNews(phone: Phone): Promise<void> {
  await phone.signIn(logins.member.email);
  await phone.page.getByText('Bring a friend').scrollIntoViewIfNeeded();
  await phone.shot('news-home');
  await phone.press('See all news');
  await phone.see('Meet Idris');
  await phone.shot('news-feed');
  await phone.setOffline(true);
  await phone.shot('news-feed-offline');
  await phone.setOffline(false);
  await phone.press(/Six new rowers.*windows/);
  await phone.shot('news-item');
  await phone.press('Back');
  await phone.signOut();
}

async function publishAndRemove(phone: Phone): Promise<void> {
  await phone.signIn(logins.admin.email);
  await phone.openSection('Staff console');
  await phone.press('News');
  await phone.press('Write news');
  await phone.press('Publish');
  await phone.shot('news-write-errors');
  await phone.fill('Title', 'Studio 2 has a new floor');
  await phone.fill(
    'Text',
    'It is sprung oak, and kind to knees. Please wear indoor shoes only.',
  );
  await phone.press('Send a notification');
  await phone.shot('news-write');
  await phone.press('Publish and notify');
  await phone.see('News published');
  await phone.shot('news-manage');

  await phone.press(/Studio 2 has a new floor/);
  await phone.shot('news-edit');
  await phone.press('Remove news');
  await phone.shot('news-remove-question');
  await phone.press('Yes, remove');
  await phone.see('News removed');

  await phone.press('Club: Riverside');
  await phone.press('Shoreditch');
  await phone.shot('news-manage-empty');
}

export default async function (phone: Phone): Promise<void> {
  await readTheNews(phone);
  await publishAndRemove(phone);
}
