import {categoriesOf} from './categories';

const withCategories = (...categories) =>
  categories.map(category => ({category}));

test('categories are listed in alphabetical order', () => {
  expect(categoriesOf(withCategories('Gear', 'Équipement', 'Food'))).toEqual([
    'Équipement',
    'Food',
    'Gear',
  ]);
});

test('case and accents do not make another category', () => {
  expect(categoriesOf(withCategories('Cafés', 'cafes'))).toHaveLength(1);
});
