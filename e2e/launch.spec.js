import {expect, test} from './support/index.js';

test.describe('without scripts', () => {
  test.use({javaScriptEnabled: false});

  test('the page paints its launch screen from the first response', async ({
    page,
  }) => {
    await page.goto('/');
    await expect(
      page.getByRole('heading', {name: /Buy and sell twelve coins/}),
    ).toBeVisible();
  });
});

test('the app opens offline after the browser has emptied its cache', async ({
  page,
  context,
  allowConsole,
}) => {
  allowConsole(/ERR_INTERNET_DISCONNECTED/);
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByRole('button', {name: 'Sign up'})).toBeVisible();
});

test('the app loads its own fonts, and nothing from another host', async ({
  page,
  server,
}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await page.goto('/');
  await expect(page.getByRole('button', {name: 'Sign up'})).toBeVisible();

  const facesFor = (family, text) =>
    page.evaluate(
      async ([font, sample]) =>
        (await document.fonts.load(font, sample)).length,
      [`16px ${family}`, text],
    );
  expect(await facesFor('SourceSans3-Regular', '€1 − £2')).toBe(1);
  expect(await facesFor('SourceSans3-Bold', 'Łukasz Ελένη Мария')).toBe(2);
  expect(await facesFor('MaterialDesignIcons', ' ')).toBe(1);
  expect([...origins]).toEqual([server.url]);
});
