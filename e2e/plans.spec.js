import {MONTH_ENDS, travel} from '../testing/monthEnds.js';
import {
  test as base,
  expect,
  expectAccessible,
  shows,
} from './support/index.js';
import {
  amountOf,
  button,
  expectOutcome,
  holdPrices,
} from './support/trading.js';
import {choose, draft} from './support/upcoming.js';

// A worker fixture of their own gets these tests a server of their own, whose clock they move.
const test = base.extend({movesClock: [true, {scope: 'worker'}]});

test.beforeEach(({server, baseURL}) => baseURL && holdPrices(server));

const planOf = async ({api}) => (await api.get('/plans')).items[0];

test('a monthly plan runs over February and a clock change', async ({
  page,
  server,
  signIn,
}) => {
  await server.api.post('/sandbox/clock', {to: MONTH_ENDS.before});
  let account = await signIn({balances: {EUR: '120.00'}});
  await draft(page, 'Buy', 'Repeat', '50');
  await choose(page, 'Month');
  await button(page, 'Day: 1st').click();
  await page.getByRole('radio', {name: /^31st/}).click();
  await expect(page.getByRole('listitem')).toContainText(MONTH_ENDS.days);
  await expectAccessible(page);
  await button(page, 'Review repeating buy').click();
  await button(page, 'Start repeating buy').click();
  await button(page, 'View repeating buy').click();
  await shows(page, /^Your first buy is on \w+ 31 January/);

  await page.goto('about:blank');
  for (const moment of MONTH_ENDS.moments) {
    expect((await planOf(account)).nextRunAt).toBe(moment);
    const hourBefore = new Date(Date.parse(moment) - 3_600_000).toISOString();
    await server.api.post('/sandbox/clock', {to: hourBefore});
    account = await travel(server, account, moment);
  }
  await holdPrices(server, {'BTC-EUR': '66000'});

  await signIn(account);
  await shows(page, '1 repeating buy');
  await page.goto('/app/inbox');
  await button(page, /Cash is short for your next buy/).click();
  for (const day of MONTH_ENDS.days) await shows(page, day);
  await shows(page, 'Skipped');
  await shows(page, '2 bought · fees included');
  await shows(page, '+€9.45 (+9.45%)');
  await shows(page, /^Next buy on \w+ 30 April \d+ at 09:00$/);
  await expectAccessible(page);
});

test('a plan is paused, edited, resumed and ended', async ({
  page,
  signIn,
  allowConsole,
}) => {
  // Its screen asks after it once more as it ends.
  allowConsole(/404.*\/plans\//);
  const account = await signIn({balances: {EUR: '100.00'}});
  await draft(page, 'Buy', 'Repeat', '25');
  await button(page, 'Review repeating buy').click();
  await button(page, 'Start repeating buy').click();
  await button(page, 'View repeating buy').click();
  const {startAt} = await planOf(account);
  await button(page, 'Pause').click();
  await shows(page, /^You paused it/);

  await button(page, 'Edit').click();
  await amountOf(page).fill('40');
  await button(page, 'Review repeating buy').click();
  await button(page, 'Save changes').click();
  await expectOutcome(page, 'Repeating buy saved');
  await button(page, 'Done').click();
  await shows(page, '€40.00 of Bitcoin');
  expect(await planOf(account)).toMatchObject({startAt, status: 'paused'});

  await button(page, 'Resume').click();
  await shows(page, /^Next buy on Monday/);
  await button(page, 'Edit').click();
  await choose(page, 'Day');
  await button(page, 'Review repeating buy').click();
  await button(page, 'Save changes').click();
  await button(page, 'Done').click();
  await shows(page, 'Every day at 09:00, from your cash');

  await button(page, 'End').click();
  await button(page, 'End it').click();
  await expect(page).toHaveURL(/\/app\/home$/);
  expect(await planOf(account)).toBeUndefined();
});
