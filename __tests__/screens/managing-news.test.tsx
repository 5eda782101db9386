import {fill, openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenNews} from '../support/news';
import {givenStaff} from '../support/people';
import {store} from '../support/server';

async function openPublishedNews() {
  await launchApp(await givenStaff());
  await openSection('Staff console');
  await press('News');
}

test('a text that is too long is stopped under its field, with the limit', async () => {
  await openPublishedNews();
  await press('Write news');

  await fill('Text', 'x'.repeat(5001));

  expect(await see('Use at most 5000 characters.')).toBeVisible();
});

test('staff correct an item', async () => {
  await givenNews({title: 'Suana closed'});
  await openPublishedNews();
  await press('Suana closed');

  await fill('Title', 'Sauna closed');
  await press('Save news');

  expect(await see('Sauna closed')).toBeVisible();
});

test('staff remove an item after one question, even half-way through an edit', async () => {
  await givenNews({title: 'Sauna closed'});
  await openPublishedNews();
  await press('Sauna closed');
  await fill('Title', 'Sauna');

  await press('Remove news');
  await press('Yes, remove');

  expect(await see('Nothing published yet')).toBeVisible();
});

test('staff can send a failed push again', async () => {
  await store('newsItems', {...(await givenNews()), pushRequest: 'failed'});
  await openPublishedNews();
  await press('Notifying failed');

  await press('Save and notify');

  expect(await see('Notified')).toBeVisible();
});
