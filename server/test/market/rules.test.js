import {after, before} from 'node:test';
import {describeCharts} from './charts.cases.js';
import {describeGuards} from './guards.cases.js';
import {describeLevels} from './levels.cases.js';
import {describeSandbox} from './sandbox.cases.js';
import {startMarket} from './support.js';

let market;
before(async () => {
  market = await startMarket();
});
after(() => market.stop());

describeCharts(() => market);
describeLevels(() => market);
describeGuards(() => market);
describeSandbox(() => market);
