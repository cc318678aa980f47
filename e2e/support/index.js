import {test as base, expect} from '@playwright/test';
import {launchServer} from '../../testing/launchServer.js';

export {expect};
export * from './page.js';

export const test = base.extend({
  /** A real server, shared by one worker's tests: see testing/launchServer.js. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const server = await launchServer();
      await use(server);
      await server.kill();
    },
    {scope: 'worker', timeout: 90_000},
  ],

  async baseURL({server}, use) {
    await server.api.post('/sandbox/market', {mode: 'moving'});
    await use(server.url);
  },

  /** Any error or warning in any tab fails the test, unless the test says that it causes it. */
  allowConsole: [
    async ({context}, use) => {
      const allowed = [];
      const complaints = [];
      context.on('weberror', failure => complaints.push(failure.error().stack));
      context.on('console', message => {
        if (['error', 'warning'].includes(message.type())) {
          complaints.push(`${message.text()} (${message.location().url})`);
        }
      });
      await use(pattern => allowed.push(pattern));
      expect(
        complaints.filter(text => !allowed.some(pattern => pattern.test(text))),
      ).toEqual([]);
    },
    {auto: true},
  ],

  /** Opens the app as an account from `server.createUser`, or as a new one made with these options. */
  async signIn({page, server}, use) {
    await use(async (accountOrOptions = {}) => {
      const account = accountOrOptions.user
        ? accountOrOptions
        : await server.createUser(accountOrOptions);
      await keepSignIn(page, server, account);
      await page.goto('/app/');
      return account;
    });
  },
});

// Leaves in the browser what the sign-in form would: the refresh cookie and the stored user.
async function keepSignIn(page, server, {user, password}) {
  const reply = await page.request.post('/auth/login', {
    data: {email: user.email, password},
    headers: {'X-Session-Transport': 'cookie', Origin: server.url},
  });
  await expect(reply).toBeOK();
  // Storage belongs to an origin, so this needs a page there that does not start the app.
  const blank = `${server.url}/blank`;
  await page.route(
    blank,
    route =>
      route.fulfill({
        contentType: 'text/html',
        body: '<link rel="icon" href="data:,">',
      }),
    {times: 1},
  );
  await page.goto(blank);
  await page.evaluate(
    record => localStorage.setItem('exchange/user', record),
    JSON.stringify({session: {user}}),
  );
}

/** Call before `page.route`: requests that pass the service worker cannot be intercepted. */
export async function bypassServiceWorker(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.setBypassServiceWorker', {bypass: true});
}
