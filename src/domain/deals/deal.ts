import {fold} from '../text';
import type {CalendarDate} from '../time';
import type {DealDetails, PartnerDetails} from './calls';

export const MAX_PARTNERS = 200;
export const MAX_DEALS_PER_PARTNER = 200;

/** In an audience. No club can have it as its id. */
export const WHOLE_NETWORK = '*';

export interface Partner {
  id: string;
  name: string;
  category: string;
  /** The name without case or accents: it sorts partners, and is unique. */
  nameKey: string;
}

export interface Deal {
  id: string;
  partnerId: string;
  /** Copied from the partner, like `category`, whenever either is saved. */
  partnerName: string;
  category: string;
  title: string;
  terms: string;
  promoCode: string;
  startsAt: CalendarDate;
  endsAt: CalendarDate;
  /** Empty means the whole network. */
  clubIds: string[];
  /** `clubIds`, or else WHOLE_NETWORK, so that one query finds both kinds. */
  audience: string[];
}

export function partnerFrom(details: PartnerDetails): Partner {
  return {...details, nameKey: fold(details.name)};
}

export function dealFrom(details: DealDetails, partner: Partner): Deal {
  const clubIds = [...new Set(details.clubIds)];
  return {
    ...details,
    partnerName: partner.name,
    category: partner.category,
    clubIds,
    audience: clubIds.length > 0 ? clubIds : [WHOLE_NETWORK],
  };
}
