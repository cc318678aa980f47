import {enlargeText, expect, expectAccessible, test} from './support/index.js';
import {
  amountOf,
  button,
  enter,
  expectOutcome,
  holdPrices,
  ordersOf,
  sheetOf,
} from './support/trading.js';

test.beforeEach(({server, baseURL}) => baseURL && holdPrices(server));

test('on a wide screen the trade docks, and works by keyboard alone', async ({
  page,
  signIn,
}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await signIn({balances: {EUR: '100.00'}});
  await button(page, 'Buy').press('Enter');
  await expect(amountOf(page)).toBeFocused();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.keyboard.type('12,50');
  await expect(button(page, 'Confirm amount')).toBeEnabled();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Confirm buy · €12.50')).toBeFocused();
  await page.keyboard.press('Enter');
  await expectOutcome(page, 'Order filled');
});

test('on a small phone the estimate and Confirm stay in view with the pad', async ({
  page,
  signIn,
}) => {
  await page.setViewportSize({width: 375, height: 667});
  await signIn({balances: {EUR: '100.00'}});
  await enter(page, 'Buy', '50');
  await expect(amountOf(page)).toHaveAttribute('inputmode', 'none');
  for (const part of [
    page.getByText(/^About /),
    button(page, '0'),
    button(page, 'Confirm amount'),
  ]) {
    await expect(part).toBeInViewport({ratio: 1});
  }
  await page.mouse.click(200, 10);
  await expect(sheetOf(page)).toBeHidden();
});

test('the sheet is a dialog, in which a whole purchase works by keyboard', async ({
  page,
  signIn,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  const account = await signIn({balances: {EUR: '100.00'}});
  const {keyboard} = page;
  async function tabTo(control) {
    await expect(control).toBeEnabled();
    for (let presses = 0; presses < 40; presses++) {
      if (await control.evaluate(node => node.matches(':focus'))) break;
      await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }

  await tabTo(button(page, 'Buy'));
  await keyboard.press('Enter');
  await expect(amountOf(page)).toBeFocused();
  await expect(page.locator('dialog:modal')).toHaveAccessibleName(
    'Buy Bitcoin',
  );
  expect(
    await sheetOf(page).evaluate(sheet => sheet.getAnimations({subtree: true})),
  ).toEqual([]);

  await tabTo(button(page, /^Pay from/));
  await keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(2);
  await keyboard.press('Escape');
  await expect(button(page, /^Pay from/)).toBeFocused();

  await tabTo(button(page, 'BTC / EUR, change'));
  await keyboard.press('Enter');
  await tabTo(page.getByRole('radio', {name: /Ethereum/}));
  await expectAccessible(page);
  await keyboard.press('Space');
  await expect(amountOf(page)).toBeFocused();
  await keyboard.type('30.15');
  await keyboard.press('Enter');
  await expect(button(page, 'Confirm buy · €30.15')).toBeFocused();
  await keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Order filled');
  await expect(button(page, 'Back to Home')).toBeFocused();
  await keyboard.press('Enter');
  await expect(button(page, 'Buy')).toBeFocused();
  expect(await ordersOf(account)).toMatchObject([
    {pair: 'ETH-EUR', amount: '0.01'},
  ]);
});

test('with doubled text on the narrowest phone no digit is cut off', async ({
  page,
  signIn,
}) => {
  const cutOffIn = scope => () =>
    scope.evaluate(root =>
      [...root.querySelectorAll('[dir=auto]')]
        .filter(
          text =>
            text.getBoundingClientRect().right >
              root.ownerDocument.defaultView.innerWidth ||
            text.scrollWidth > text.clientWidth + 1,
        )
        .map(text => text.textContent)
        .filter(words => /\d/.test(words)),
    );
  await page.setViewportSize({width: 320, height: 568});
  await enlargeText(page);
  await signIn({balances: {EUR: '1234567.89'}});
  await expect(page.getByText('Total value')).toHaveCSS('font-size', '28px');
  const total = page.getByTestId('total');
  await expect(total).toHaveText('€1,234,567.89');
  await expect
    .poll(async () => (await total.boundingBox()).height)
    .toBeLessThan(2 * 44);
  await expect.poll(cutOffIn(page.getByRole('main'))).toEqual([]);

  await enter(page, 'Buy', '1234567.89');
  await expect(page.getByRole('alert')).toContainText('€1,000,000.00');
  await expect.poll(cutOffIn(sheetOf(page))).toEqual([]);
  await amountOf(page).fill('999999.99');
  await button(page, 'Confirm amount').click();
  await expect(button(page, 'Confirm buy · €999,999.99')).toBeInViewport({
    ratio: 1,
  });
  await expect.poll(cutOffIn(sheetOf(page))).toEqual([]);
});
