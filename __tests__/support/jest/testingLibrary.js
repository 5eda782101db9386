const {configure} = require('@testing-library/react-native');

configure({asyncUtilTimeout: 20_000});

// Live listeners update React at any moment, which no act() can wrap. The
// library turns this on in its own beforeAll, and again inside each of its calls.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
