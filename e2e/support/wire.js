// Faults between the page and the server. Call these before opening the page.
import {bypassServiceWorker} from './index.js';

export const blockSockets = page =>
  page.routeWebSocket('**/live', socket => socket.close());

/** The server does the work of the next such call, but its reply never comes. */
export async function loseNextReply(page, method, path) {
  let isSpent = false;
  await bypassServiceWorker(page);
  await page.route(`**${path}`, async route => {
    if (isSpent || route.request().method() !== method) return route.fallback();
    isSpent = true;
    await route.fetch();
    return route.abort();
  });
}

/**
 * A line to the server that the test can `cut` (calls and sockets fail), make
 * `hang` (they get no answer) and `mend`. The app's own files still load.
 */
export async function tapLine(page) {
  let state = 'working';
  const sockets = [];
  await bypassServiceWorker(page);
  await page.route(
    // NetInfo's own check is left alone: the device is online throughout.
    ({pathname}) => !/^\/(app|blank|health)/.test(pathname),
    route => {
      if (state === 'working') return route.fallback();
      if (state === 'cut') return route.abort();
    },
  );
  await page.routeWebSocket('**/live', socket => {
    if (state === 'cut') return socket.close();
    sockets.push(socket);
    socket
      .connectToServer()
      .onMessage(frame => state === 'working' && socket.send(frame));
  });
  return {
    mend: () => (state = 'working'),
    hang: () => (state = 'hanging'),
    cut() {
      state = 'cut';
      return Promise.all(sockets.splice(0).map(socket => socket.close()));
    },
  };
}
