import type {CalendarDate} from '../time';

export interface Partner {
  id: string;
  name: string;
  category: string;
}

export interface Deal {
  id: string;
  partnerId: string;
  title: string;
  terms: string;
  promoCode: string;
  startsAt: CalendarDate;
  endsAt: CalendarDate;
  /** Empty means the whole network. */
  clubIds: string[];
}
