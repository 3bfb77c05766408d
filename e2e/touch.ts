import type { Locator, Page } from '@playwright/test';

/** A finger on a phone's screen, which counts its gestures. */
export class Thumb {
  gestures = 0;

  constructor(private readonly page: Page) {}

  /** How many gestures the steps took. */
  async count(steps: () => Promise<void>): Promise<number> {
    const before = this.gestures;
    await steps();
    return this.gestures - before;
  }

  async tap(target: Locator): Promise<void> {
    this.gestures++;
    await target.tap();
  }

  /** A flick, to the right for a positive distance. */
  swipe(target: Locator, distance: number): Promise<void> {
    return this.touch(target, async (moveBy) => {
      for (let step = 1; step <= 8; step++) await moveBy((distance * step) / 8);
    });
  }

  /** Keeps the finger down until `effect` shows. */
  hold(target: Locator, effect: Locator): Promise<void> {
    return this.touch(target, () => effect.waitFor());
  }

  private async touch(
    target: Locator,
    during: (moveBy: (dx: number) => Promise<unknown>) => Promise<void>,
  ): Promise<void> {
    this.gestures++;
    // Waits until the target is in view, still, and under nothing else.
    await target.tap({ trial: true });
    const box = (await target.boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const session = await this.page.context().newCDPSession(this.page);
    // The finger keeps its own time, so that a slow machine does not slow a flick down.
    let timestamp = Date.now() / 1000;
    const send = (
      type: 'touchStart' | 'touchMove' | 'touchEnd',
      ...touchPoints: { x: number; y: number }[]
    ) => session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (timestamp += 0.005) });
    await send('touchStart', { x, y });
    await during((dx) => send('touchMove', { x: x + dx, y }));
    await send('touchEnd');
    await session.detach();
  }
}
