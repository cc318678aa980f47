import {examine} from './examine.js';

// A failure ends this process, which the checker reports to its caller.
process.on('message', async photos => {
  // A reply cannot be sent only when the server has died, and then nobody is left to tell.
  process.send(await examine(photos), error => error && process.exit());
});
