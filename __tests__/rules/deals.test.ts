import {testAccess} from '../support/accessMatrix';
import {SIGNED_IN} from '../support/rules';

const readable = {get: SIGNED_IN, list: SIGNED_IN};

testAccess('partners', {
  document: {id: 'stride', name: 'Stride'},
  change: {name: 'Sprint'},
  may: readable,
});
testAccess('deals', {
  document: {id: 'shoes', partnerId: 'stride', endsAt: '2027-06-30'},
  change: {endsAt: '2030-06-30'},
  may: readable,
});
