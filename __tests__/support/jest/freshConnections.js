// The emulators close idle connections. A busy test process can miss that and
// reuse one, so each request gets its own.
const realFetch = global.fetch;

global.fetch = (resource, options) => {
  const request = new global.Request(resource, options);
  request.headers.set('Connection', 'close');
  return realFetch(request);
};
