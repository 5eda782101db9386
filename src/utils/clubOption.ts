import type {Club} from '../domain/clubs/club';

/** A club as every picker lists it. */
export function clubOption({id, name, city}: Club) {
  return {value: id, label: name, caption: city};
}
