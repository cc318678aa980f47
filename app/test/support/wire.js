/**
 * Stands between the app and the server. `onCall(path, pass)` gives each reply;
 * `pass()` lets the call through. Returns the list of calls, which keeps growing.
 */
export function tapWire(onCall = (path, pass) => pass()) {
  const calls = [];
  const realFetch = global.fetch;
  const spy = jest
    .spyOn(global, 'fetch')
    .mockImplementation(async (request, options) => {
      // The app's calls are Requests; those of the test's own clients are addresses.
      if (!(request instanceof Request)) return realFetch(request, options);
      const path = new URL(request.url).pathname;
      calls.push({
        path,
        method: request.method,
        body: await request.clone().text(),
      });
      return onCall(path, () => realFetch(request, options));
    });
  spies.push(spy);
  return calls;
}

const spies = [];

export const mendWire = () => spies.splice(0).forEach(spy => spy.mockRestore());

export const connectionLost = () =>
  Promise.reject(new TypeError('Network request failed'));

/** Holds back whatever `wait`s until the test calls `open`. */
export function createGate() {
  let open;
  const opened = new Promise(resolve => (open = resolve));
  return {open, wait: () => opened};
}

afterEach(mendWire);
