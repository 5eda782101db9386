// `firebase emulators:exec` runs this once the emulators are up, and stops them
// when it ends. It ends when its input closes, which also happens when the
// process that wanted the emulators is killed, so they never outlive it.
const {writeFileSync} = require('node:fs');

writeFileSync(process.env.READY_FILE, '');
process.stdin.resume();
