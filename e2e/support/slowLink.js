import {button, bypassServiceWorker, expect} from './index.js';

/**
 * Presses a button whose call to `path` trickles for 20 s and then falls silent.
 * The test plays the network, so that the page's installed clock can be wound on.
 */
export async function trickleThenStall(page, {press, path, isUpload}) {
  await page.evaluate(wanted => {
    const {prototype} = XMLHttpRequest;
    const {open} = prototype;
    prototype.open = function (method, url, ...rest) {
      if (url.includes(wanted)) globalThis.slowCall = this;
      open.call(this, method, url, ...rest);
    };
  }, path);
  await bypassServiceWorker(page);
  let isFirst = true;
  await page.route(`**${path}`, async route => {
    if (!isFirst) await route.continue();
    isFirst = false;
  });
  const asked = page.waitForRequest(`**${path}`);
  await button(page, press).click();
  await asked;
  for (const loaded of [1000, 2000, 3000, 4000]) {
    await page.evaluate(
      progress => {
        const {slowCall} = globalThis;
        (progress.isUpload ? slowCall.upload : slowCall).dispatchEvent(
          new ProgressEvent('progress', progress),
        );
      },
      {loaded, isUpload},
    );
    await page.clock.fastForward(5000);
  }
  await expect(button(page, press)).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15_000);
}
