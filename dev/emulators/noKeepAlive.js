// Loaded into the Firebase CLI. In single-process mode it names the function to
// run over one channel and sends the request over another. On a reused
// connection the request can arrive first, and runs the previous function.
const http = require('node:http');

http.globalAgent = new http.Agent({keepAlive: false});
