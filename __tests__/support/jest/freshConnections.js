// The emulators close idle connections. A busy test process can miss that and
// reuse one, so each request gets its own.
const realFetch = global.fetch;

global.fetch = (url, options = {}) => {
  const headers = new global.Headers(options.headers);
  headers.set('Connection', 'close');
  return realFetch(url, {...options, headers});
};
