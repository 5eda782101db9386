import {Query} from 'firebase-admin/firestore';
import {storeAll} from '../../../dev/seed/storeAll';
import {
  pushNews,
  RECIPIENTS_PER_PAGE,
} from '../../../functions/src/news/pushNews';
import {createInboxSender} from '../../../functions/src/push/inboxSender';
import {givenClub, givenHomeClub} from '../../support/clubs';
import {newsDraft} from '../../support/news';
import {givenMember, givenMembers, givenStaff} from '../../support/people';
import {
  allStored,
  anotherInstance,
  now,
  server,
  stored,
  withBrokenPush,
} from '../../support/server';

let riverside, staff, member, draft;
beforeEach(async () => {
  riverside = await givenHomeClub();
  staff = await givenStaff();
  member = await givenMember({pushOptIn: true});
  draft = await newsDraft();
});

/** Makes the call, then does what the trigger on the item does. */
async function callAndPush(name, input, instance = server) {
  await staff.call(name, input);
  await pushNews(instance, input.id);
}

function givenAFullPageOfRecipients() {
  const users = Array.from({length: RECIPIENTS_PER_PAGE}, (_, index) => ({
    id: `member-${index}`,
    homeClubId: riverside.id,
    pushOptIn: true,
  }));
  return storeAll(server.db, 'users', users);
}

describe('who is notified', () => {
  test('an opted-in member gets a push that opens the item', async () => {
    await callAndPush('publishNews', draft);

    expect(member.pushes()).toEqual([
      {
        title: 'Riverside: Sauna closed',
        body: 'It is back on Wednesday.',
        link: {to: 'newsItem', id: draft.id},
      },
    ]);
  });

  test('an opted-in follower gets it too', async () => {
    const follower = await givenMember({
      club: await givenClub(),
      followedClubIds: [riverside.id],
      pushOptIn: true,
    });

    await callAndPush('publishNews', draft);

    expect(follower.pushes()).toHaveLength(1);
  });

  test('an opted-out member gets nothing', async () => {
    const optedOut = await givenMember({pushOptIn: false});

    await callAndPush('publishNews', draft);

    expect(optedOut.pushes()).toEqual([]);
  });

  test("another club's member gets nothing", async () => {
    const other = await givenMember({club: await givenClub(), pushOptIn: true});

    await callAndPush('publishNews', draft);

    expect(other.pushes()).toEqual([]);
  });

  test('with the toggle off, nobody is notified', async () => {
    await callAndPush('publishNews', {...draft, sendPush: false});

    expect(member.pushes()).toEqual([]);
  });

  test('finding the recipients reads no other user', async () => {
    await givenMembers(3);
    await givenMember({club: await givenClub(), pushOptIn: true});
    const queries = jest.spyOn(Query.prototype, 'get');

    await callAndPush('publishNews', draft);

    const pages = await Promise.all(
      queries.mock.results.map(({value}) => value),
    );
    queries.mockRestore();
    expect(pages.flatMap(({docs}) => docs.map(({id}) => id))).toEqual([
      member.id,
    ]);
  });

  test('a club of more than one page is reached whole', async () => {
    await givenAFullPageOfRecipients();
    const reached = new Set();
    const send = async userIds => userIds.forEach(id => reached.add(id));

    await callAndPush('publishNews', draft, anotherInstance({push: {send}}));

    expect(reached.size).toBe(RECIPIENTS_PER_PAGE + 1);
  });

  test('removing the item stops its push at the next page', async () => {
    await givenAFullPageOfRecipients();
    const send = jest.fn(() => staff.call('removeNews', {id: draft.id}));

    await callAndPush('publishNews', draft, anotherInstance({push: {send}}));

    expect(send).toHaveBeenCalledTimes(1);
    expect(await allStored('newsItems')).toEqual([]);
  });
});

describe('a member is notified once', () => {
  test('when they also follow their home club', async () => {
    const keen = await givenMember({
      followedClubIds: [riverside.id],
      pushOptIn: true,
    });

    await callAndPush('publishNews', draft);

    expect(keen.pushes()).toHaveLength(1);
  });

  test('when publishing is retried', async () => {
    await callAndPush('publishNews', draft);

    await callAndPush('publishNews', draft);

    expect(member.pushes()).toHaveLength(1);
  });

  test('when the item is corrected', async () => {
    await callAndPush('publishNews', draft);

    await callAndPush('correctNews', {...draft, title: 'Sauna shut'});

    expect(member.pushes()).toHaveLength(1);
  });

  test('when the push is first asked for in a correction', async () => {
    await callAndPush('publishNews', {...draft, sendPush: false});

    await callAndPush('correctNews', draft);

    expect(member.pushes()).toHaveLength(1);
  });

  test('when the trigger runs twice at once, with the real sender', async () => {
    const instance = anotherInstance({push: createInboxSender(server.db, now)});
    await staff.call('publishNews', draft);

    await Promise.all([
      pushNews(instance, draft.id),
      pushNews(instance, draft.id),
    ]);

    expect(await allStored('notifications')).toMatchObject([
      {userId: member.id},
    ]);
  });

  test('when staff ask again after a push that broke off', async () => {
    async function send(...message) {
      await server.push.send(...message);
      throw new Error('The connection broke');
    }
    const flaky = anotherInstance({push: {send}, logError: () => {}});
    await callAndPush('publishNews', draft, flaky);

    await callAndPush('correctNews', draft);

    expect(member.pushes()).toHaveLength(1);
    expect(await stored('newsItems', draft.id)).toMatchObject({pushed: true});
  });
});

test('with a sender that throws, the item stays published and records the failure', async () => {
  await callAndPush('publishNews', draft, withBrokenPush());

  expect(await stored('newsItems', draft.id)).toMatchObject({
    title: 'Sauna closed',
    pushed: false,
    pushRequest: 'failed',
  });
});
