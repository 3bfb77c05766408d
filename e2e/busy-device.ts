import type { Page } from '@playwright/test';

/**
 * A busy browser hands over keys before it draws a frame or lets React finish its work. This lets a
 * test do so on purpose: call it before the page loads, and press the keys inside the returned function.
 */
export async function busyDevice(page: Page) {
  await page.addInitScript(() => {
    const putOff = (original) =>
      function (...given) {
        if (!window.putOff) return original.apply(this, given);
        window.putOff.push(() => original.apply(this, given));
        return 0;
      };
    window.requestAnimationFrame = putOff(window.requestAnimationFrame);
    const [timer, laterTimer] = [window.setTimeout, putOff(window.setTimeout)];
    window.setTimeout = (work, ms, ...given) => (ms ? timer : laterTimer).call(window, work, ms, ...given);
    MessagePort.prototype.postMessage = putOff(MessagePort.prototype.postMessage);
  });
  return async function whileBusy(work: () => Promise<void>): Promise<void> {
    await page.evaluate(() => void (window.putOff = []));
    await work();
    await page.evaluate(() => {
      const waiting = window.putOff;
      window.putOff = undefined;
      for (const run of waiting) run();
    });
  };
}
