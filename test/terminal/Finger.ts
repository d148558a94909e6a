const DRAG_STEPS = 8;

/** Touches on a page in Chromium. A point is `{ x, y }`. */
export class Finger {
  constructor(
    private tab,
    private cdp,
  ) {}

  tap({ x, y }) {
    return this.tab.touchscreen.tap(x, y);
  }

  async longPress(point) {
    await this.touch('touchStart', point);
    await this.tab.getByRole('button', { name: 'Copy' }).waitFor();
    await this.touch('touchEnd');
  }

  /** The moves are sent together, or a slow machine would turn the drag into a long press. */
  async drag(from, to) {
    const touches = [this.touch('touchStart', from)];
    for (let step = 1; step <= DRAG_STEPS; step++) {
      const along = axis => from[axis] + ((to[axis] - from[axis]) * step) / DRAG_STEPS;
      touches.push(this.touch('touchMove', { x: along('x'), y: along('y') }));
    }
    await Promise.all(touches);
    await this.touch('touchEnd');
  }

  async pinch(fromDistance, toDistance) {
    const thumb = { x: 100, y: 100, id: 0 };
    await this.touch('touchStart', thumb, { x: 100, y: 100 + fromDistance, id: 1 });
    await this.touch('touchMove', thumb, { x: 100, y: 100 + toDistance, id: 1 });
    await this.touch('touchEnd');
  }

  touch(type, ...touchPoints) {
    return this.cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
