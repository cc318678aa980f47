import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {
  button,
  expect,
  expectAccessible,
  press,
  test,
} from './support/index.js';
import {holdPrices} from './support/trading.js';

const PHONE = {width: 390, height: 844};
const WIDE = {width: 1440, height: 900};
const THREE = {EUR: '100.00', BTC: '0.01', ETH: '1', ADA: '100'};

const holdings = page => page.getByRole('button', {name: / holding, /});
const expectOrder = (page, ...names) =>
  expect(holdings(page)).toContainText(names);

const expectNoSideScroll = async page =>
  expect(
    await page
      .getByRole('main')
      .evaluate(
        main =>
          [...main.querySelectorAll('[tabindex], [role=cell]')].filter(
            part =>
              part.getBoundingClientRect().right >
              main.getBoundingClientRect().right + 1,
          ).length,
      ),
  ).toBe(0);

async function withholdPriceOf(page, asset) {
  await page.routeWebSocket(/./, socket => {
    socket.connectToServer().onMessage(message => {
      const frame = JSON.parse(message);
      frame.rows &&= frame.rows.filter(([pair]) => !pair.startsWith(asset));
      socket.send(JSON.stringify(frame));
    });
  });
  await page.route('**/tickers', route => route.fulfill({json: {items: []}}));
}

test.beforeEach(({server, baseURL}) => baseURL && holdPrices(server));

/** Runs `check` at both sizes, on one page. */
async function atBothSizes(page, check) {
  for (const size of [PHONE, WIDE]) {
    await page.setViewportSize(size);
    await expect(page.getByRole('complementary')).toHaveCount(
      size === WIDE ? 1 : 0,
    );
    await check();
    await expectNoSideScroll(page);
    await expectAccessible(page);
  }
}

test('Home with no holdings offers a deposit', async ({page, signIn}) => {
  await signIn();
  await atBothSizes(page, async () => {
    await expect(page.getByText('No assets yet')).toBeVisible();
    await expect(page.getByTestId('total')).toHaveText('€0.00');
    await expect(button(page, 'Convert')).toBeDisabled();
  });
});

test('Home shows all thirteen holdings, the gain and what was paid in', async ({
  page,
  signIn,
}) => {
  await signIn({
    balances: Object.fromEntries(CRYPTO_SYMBOLS.map(asset => [asset, '100'])),
  });
  await atBothSizes(page, async () => {
    await expect(holdings(page)).toHaveCount(13);
    await expect(page.getByTestId('gain')).toContainText('€0.00 (0.00%)');
    await expect(
      page.getByText(/^Paid in €6,3\d\d,\d{3}\.\d\d$/),
    ).toBeVisible();
  });
  await press(page, 'Convert');
  await expect(page.getByRole('heading', {name: 'Convert'})).toBeVisible();
});

test('a coin without a price shows its amount and marks the total incomplete', async ({
  page,
  signIn,
}) => {
  await withholdPriceOf(page, 'EOS');
  await signIn({balances: {EUR: '100.00', EOS: '10'}});
  await atBothSizes(page, async () => {
    await expect(page.getByText('Incomplete: some prices')).toBeVisible();
    await expect(button(page, /^EOS holding, No price, 10 EOS/)).toBeVisible();
    await expect(page.getByTestId('total')).toHaveText('€100.00');
  });
  await button(page, /^EOS holding/).click();
  await atBothSizes(page, () => expect(button(page, 'Add cost')).toBeVisible());
});

test('the table sorts by any heading, both ways, with cash last', async ({
  page,
  signIn,
}) => {
  await page.setViewportSize(WIDE);
  await signIn({balances: THREE});
  await expectOrder(page, 'Ethereum', 'Bitcoin', 'Cardano');
  await press(page, 'Sort by Price');
  await expectOrder(page, 'Bitcoin', 'Ethereum', 'Cardano');
  await press(page, 'Sort by Price');
  await expectOrder(page, 'Cardano', 'Ethereum', 'Bitcoin');
  await expect(page.locator('[aria-sort=ascending]')).toContainText('Price');
  await expect(page.getByRole('row').last()).toContainText('Euro');

  await press(page, 'Sell ETH');
  await expect(page.getByText('1 ETH available')).toBeVisible();
});

test('holdings are arranged by dragging or by keyboard', async ({
  page,
  signIn,
}) => {
  await signIn({balances: THREE});
  await press(page, 'Sort holdings');
  await page.getByRole('radio', {name: 'By hand'}).click();
  await page.getByTestId('grip ADA').dragTo(page.getByTestId('grip ETH'));
  await expect(page.getByText('Cardano is number 1 of 3.')).toBeVisible();

  await button(page, 'Move Cardano down').focus();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Cardano is number 3 of 3.')).toBeVisible();
  await press(page, 'Move Bitcoin up');
  await expectAccessible(page);
  await press(page, 'Done');
  await expectOrder(page, 'BTC', 'ETH', 'ADA');
});
