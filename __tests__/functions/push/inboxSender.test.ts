import {createInboxSender} from '../../../functions/src/push/inboxSender';
import {allStored, now, server} from '../../support/server';

const sender = () => createInboxSender(server.db, now);

test('a send writes an unread notification for each member', async () => {
  await sender().send(['ana', 'ben'], 'Title', 'Body');

  expect(await allStored('notifications')).toMatchObject([
    {userId: 'ana', title: 'Title', body: 'Body', read: false},
    {userId: 'ben', title: 'Title', body: 'Body', read: false},
  ]);
});

test('a repeated send with a key leaves the first notification as it is', async () => {
  await sender().send(['ana'], 'First', 'Body', {onceKey: 'news-1'});

  await sender().send(['ana'], 'Second', 'Body', {onceKey: 'news-1'});

  expect(await allStored('notifications')).toMatchObject([{title: 'First'}]);
});
