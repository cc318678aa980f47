import {after, before, describe} from 'node:test';
import {startServer} from '../support/server.js';
import {codeCases} from './codes.cases.js';
import {commandCases} from './commands.cases.js';
import {depositCases} from './deposits.cases.js';
import {payoutCases} from './payouts.cases.js';
import {poolCases} from './pool.cases.js';
import {ticketCases} from './tickets.cases.js';
import {withdrawalCases} from './withdrawals.cases.js';

// One server serves them all, since starting it takes longer than the cases do.
const server = {};
before(async () => Object.assign(server, await startServer()));
after(() => server.stop());

describe('coin deposits', () => depositCases(server));
describe('the address pool', () => poolCases(server));
describe('withdrawals', () => withdrawalCases(server));
describe('new destinations', () => codeCases(server));
describe('cash withdrawals', () => payoutCases(server));
describe('tickets', () => ticketCases(server));
describe('the command line', () => commandCases(server));
