import {
  choose,
  fill,
  openSection,
  pickDateTime,
  press,
  see,
} from '../support/actions';
import {launchApp} from '../support/app';
import {givenClub} from '../support/clubs';
import {dateIn, givenDeal, givenPartner} from '../support/deals';
import {givenAdmin} from '../support/people';
import {allStored} from '../support/server';

async function openAsAdmin(tile) {
  await launchApp(await givenAdmin());
  await openSection('Network admin');
  await press(tile);
}

test('an admin adds a partner to a category in use', async () => {
  await givenPartner({category: 'Gear'});
  await openAsAdmin('Partners');

  await press('New partner');
  await fill('Name', 'Atelier Vélo');
  await press('Gear');
  await press('Save partner');

  await see('Partner saved');
  expect(await allStored('partners')).toContainEqual(
    expect.objectContaining({name: 'Atelier Vélo', category: 'Gear'}),
  );
});

test("another partner's name is a field error", async () => {
  await givenPartner({name: 'Stride'});
  await openAsAdmin('Partners');

  await press('New partner');
  await fill('Name', ' stride');
  await fill('Category', 'Shoes');
  await press('Save partner');

  expect(await see('Another partner already has this name.')).toBeVisible();
});

test('an admin removes a partner after a warning about its deals', async () => {
  await givenDeal();
  await openAsAdmin('Partners');

  await press('Remove Stride');
  await see(/All of its deals are removed too/);
  await press('Yes, remove');

  expect(await see('No partners yet')).toBeVisible();
});

test('an admin adds a deal for one club', async () => {
  const partner = await givenPartner();
  const club = await givenClub({name: 'Old Town'});
  await openAsAdmin('Deals');

  await press('New deal');
  await choose('Partner', partner.name);
  await fill('Title', 'Free socks');
  await fill('Terms', 'With any pair of shoes.');
  await fill('Promo code', 'SOCKS');
  await pickDateTime('Last day', dateIn(5));
  await press('Clubs');
  await press('Old Town');
  await press('Done');
  await press('Save deal');

  await see('Deal saved');
  expect(await allStored('deals')).toMatchObject([
    {
      title: 'Free socks',
      partnerId: partner.id,
      startsAt: dateIn(0),
      endsAt: dateIn(5),
      clubIds: [club.id],
    },
  ]);
});

test('a later last day brings an ended deal back', async () => {
  const deal = await givenDeal({endsAt: dateIn(-1)});
  await openAsAdmin('Deals');
  await press('Ended');

  await press(deal.title);
  await pickDateTime('Last day', dateIn(1));
  await press('Save deal');
  await press('Current');

  expect(await see('Ends tomorrow · All clubs')).toBeVisible();
});

test('an admin removes a deal', async () => {
  const deal = await givenDeal();
  await openAsAdmin('Deals');

  await press(`Remove ${deal.title}`);
  await press('Yes, remove');

  expect(await see('No current deals')).toBeVisible();
});
