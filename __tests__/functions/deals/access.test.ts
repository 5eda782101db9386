import {givenDeal, givenPartner} from '../../support/deals';
import {NON_ADMINS} from '../../support/outsiders';

describe.each([
  ['savePartner', () => givenPartner()],
  ['removePartner', async () => ({partnerId: (await givenPartner()).id})],
  ['saveDeal', () => givenDeal()],
  ['removeDeal', async () => ({dealId: (await givenDeal()).id})],
])('%s', (name, givenInput) => {
  test.each(NON_ADMINS)('refuses %s', async (_who, givenCaller) => {
    const caller = await givenCaller();

    await expect(caller.call(name, await givenInput())).rejects.toMatchObject({
      code: 'not-allowed',
    });
  });
});
