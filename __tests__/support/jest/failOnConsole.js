const {format} = require('node:util');

const EXPECTED = [
  // Firebase logs lost connections and refusals, which tests cause on purpose.
  /^\[.+\]\s+@firebase\//,
  // A live listener can fire while the testing library's own act() is settling.
  /not wrapped in act\(/,
  // The drawer library touches this when it is imported.
  /^InteractionManager has been deprecated/,
];

const complaints = [];

function record(...args) {
  const message = format(...args);
  if (!EXPECTED.some(pattern => pattern.test(message))) {
    complaints.push(new Error(`Unexpected console output: ${message}`));
  }
}

console.error = record;
console.warn = record;

// Thrown afterwards, since React or the app could catch an immediate throw.
afterEach(() => {
  const [first] = complaints.splice(0);
  if (first) {
    throw first;
  }
});
