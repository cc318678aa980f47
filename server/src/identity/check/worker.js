import {examine} from './examine.js';

// A failure ends this process, which the checker reports to its caller.
process.on('message', async photos => process.send(await examine(photos)));
