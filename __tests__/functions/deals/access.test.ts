import {givenDeal, givenPartner} from '../../support/deals';
import {OUTSIDERS} from '../../support/outsiders';
import {givenAdmin, givenStaff, justDemoted} from '../../support/people';

const NOT_ADMINS = [
  ...OUTSIDERS,
  ["Riverside's own staff", () => givenStaff()],
  ['a just-demoted admin', async () => justDemoted(await givenAdmin())],
];

describe.each([
  ['savePartner', () => givenPartner()],
  ['removePartner', async () => ({partnerId: (await givenPartner()).id})],
  ['saveDeal', () => givenDeal()],
  ['removeDeal', async () => ({dealId: (await givenDeal()).id})],
])('%s', (name, givenInput) => {
  test.each(NOT_ADMINS)('refuses %s', async (_who, givenCaller) => {
    const caller = await givenCaller();

    await expect(caller.call(name, await givenInput())).rejects.toMatchObject({
      code: 'not-allowed',
    });
  });
});
