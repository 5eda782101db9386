import {dealFrom, partnerFrom} from '../../src/domain/deals/deal';
import {newId} from '../../src/domain/ids';
import {addDays, dateAt} from '../../src/domain/time';
import {now, store} from './server';

/** The date at the clubs, so many days from today. */
export const dateIn = days => addDays(dateAt(now(), 'Europe/Paris'), days);

export function givenPartner(details = {}) {
  return store(
    'partners',
    partnerFrom({id: newId(), name: 'Stride', category: 'Gear', ...details}),
  );
}

/** What the editor sends: by default, a running deal for the whole network. */
export function dealDetails(partner, changes = {}) {
  return {
    id: newId(),
    partnerId: partner.id,
    title: '20% off shoes',
    terms: 'Full-price shoes only.',
    promoCode: 'STRIDE20',
    startsAt: dateIn(-10),
    endsAt: dateIn(10),
    clubIds: [],
    ...changes,
  };
}

export async function givenDeal({partner, ...changes} = {}) {
  partner ??= await givenPartner();
  return store('deals', dealFrom(dealDetails(partner, changes), partner));
}
