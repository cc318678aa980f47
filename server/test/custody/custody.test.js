import {after, before, describe} from 'node:test';
import {startServer} from '../support/server.js';
import {commandCases} from './commandCases.js';
import {depositCases} from './depositCases.js';
import {payoutCases} from './payoutCases.js';
import {ticketCases} from './ticketCases.js';
import {withdrawalCases} from './withdrawalCases.js';

// One server serves them all, since starting it takes longer than the cases do.
const server = {};
before(async () => Object.assign(server, await startServer()));
after(() => server.stop());

describe('coin deposits', () => depositCases(server));
describe('withdrawals', () => withdrawalCases(server));
describe('cash withdrawals', () => payoutCases(server));
describe('tickets', () => ticketCases(server));
describe('the command line', () => commandCases(server));
