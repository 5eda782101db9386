// The emulator runs any query, while production refuses one without its index.
// So every query that the app or a handler sends during a test is checked here.
const {dirname} = require('node:path');
const XMLHttpRequest = require('xhr2');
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

/** The Admin SDK speaks gRPC, with methods that the proto loader builds. */
function watchServer() {
  const paths = [dirname(require.resolve('google-gax'))];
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

/** The app posts its queries as form fields, and its counts as JSON. */
function watchApp() {
  const {fetch} = global;
  global.fetch = async (request, options) => {
    if (request.url?.includes('/Listen/')) {
      const form = new URLSearchParams(await request.clone().text());
      [...form]
        .filter(([field]) => field.endsWith('___data__'))
        .forEach(([, json]) => check(JSON.parse(json)));
    }
    return fetch(request, options);
  };

  const {send} = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (json) {
    check(JSON.parse(json || '{}'));
    return send.call(this, json);
  };
}

function takeMissingIndexes() {
  const found = [...missing];
  missing.clear();
  return found;
}

watchServer();
watchApp();

afterEach(() => {
  const found = takeMissingIndexes();
  if (found.length > 0) {
    throw new Error(`Add to firestore.indexes.json:\n${found.join('\n')}`);
  }
});

module.exports = {takeMissingIndexes};
