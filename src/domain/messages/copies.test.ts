import {newMember} from '../account/newMember';
import {copiesOf, wholeMessages} from './copies';

const lena = newMember(
  {
    id: 'lena',
    email: 'lena@example.com',
    firstName: 'Lena',
    lastName: 'Martin',
    phone: '+33639980001',
    referralCode: 'GYM4PKAA',
    referredByCode: null,
  },
  0,
);

const copies = copiesOf(
  {
    messageId: 'towels',
    clubIds: ['riverside', 'old-town'],
    subject: 'Towels',
    body: 'Can I hire one?',
  },
  lena,
  0,
);

test('copies become one message, with its clubs in the order chosen', () => {
  expect(wholeMessages([...copies].reverse())).toMatchObject([
    {subject: 'Towels', copies: [{clubId: 'riverside'}, {clubId: 'old-town'}]},
  ]);
});

test('a message is held back until all its copies have loaded', () => {
  expect(wholeMessages(copies.slice(0, 1))).toEqual([]);
});
