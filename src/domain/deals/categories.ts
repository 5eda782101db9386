import {fold} from '../text';

/** Admins type categories, so case and accents do not make a new one. */
export function isSameCategory(a: string, b: string): boolean {
  return fold(a) === fold(b);
}

/** Each category once, in alphabetical order. */
export function categoriesOf(items: {category: string}[]): string[] {
  const byKey = new Map(items.map(({category}) => [fold(category), category]));
  return [...byKey.values()].sort((a, b) => a.localeCompare(b));
}
