import {testAccess} from '../support/accessMatrix';
import {SIGNED_IN} from '../support/rules';

testAccess('machines', {
  document: {id: 'M-LYO-1', clubId: 'riverside', name: 'Leg press'},
  listBy: 'clubId',
  change: {name: 'Rower'},
  may: {get: SIGNED_IN, list: SIGNED_IN},
});
testAccess('machineCatalogues', {
  document: {id: 'riverside', lastNumber: 1, machines: []},
  change: {lastNumber: 0},
  may: {get: SIGNED_IN},
});
