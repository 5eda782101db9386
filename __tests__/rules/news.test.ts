import {testAccess} from '../support/accessMatrix';
import {SIGNED_IN} from '../support/rules';

testAccess('newsItems', {
  document: {id: 'one', clubId: 'riverside', title: 'Sauna closed'},
  listBy: 'clubId',
  change: {title: 'Sauna open'},
  may: {get: SIGNED_IN, list: SIGNED_IN},
});
