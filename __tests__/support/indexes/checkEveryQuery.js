// The emulator runs any query, while production refuses one without its index.
// So every query that the app or a handler sends during a test is checked here.
const {dirname} = require('node:path');
const {indexes} = require('../../../firestore.indexes.json');
const {missingIndex} = require('./missingIndex');

const missing = new Set();

function check(request) {
  const {structuredQuery} =
    request.addTarget?.query ?? request.structuredAggregationQuery ?? request;
  const index = structuredQuery && missingIndex(structuredQuery, indexes);
  if (index) {
    missing.add(JSON.stringify(index));
  }
}

/** Each SDK builds its gRPC methods with its own copy of the proto loader. */
function watchRequestsOf(sdk) {
  const paths = [dirname(require.resolve(sdk))];
  const loader = require(require.resolve('@grpc/proto-loader', {paths}));
  const {fromJSON} = loader;

  loader.fromJSON = (...args) => {
    const definition = fromJSON(...args);
    for (const method of Object.values(
      definition['google.firestore.v1.Firestore'] ?? {},
    )) {
      const {requestSerialize} = method;
      method.requestSerialize = request => {
        check(request);
        return requestSerialize(request);
      };
    }
    return definition;
  };
}

function takeMissingIndexes() {
  const found = [...missing];
  missing.clear();
  return found;
}

watchRequestsOf('@firebase/firestore');
watchRequestsOf('google-gax');

afterEach(() => {
  const found = takeMissingIndexes();
  if (found.length > 0) {
    throw new Error(`Add to firestore.indexes.json:\n${found.join('\n')}`);
  }
});

module.exports = {takeMissingIndexes};
