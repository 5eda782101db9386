// What Firestore's WebChannel transport finds on a phone, and Node lacks.
global.self = global;
global.XMLHttpRequest = require('xhr2');
