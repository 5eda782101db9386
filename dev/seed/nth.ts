/** The item at `index`, going round the list as often as it takes. */
export function nth<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) {
    throw new Error('The list is empty');
  }
  return item;
}
