import { expect, type Locator, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const MOVE_COUNT = 12;
/**
 * Chromium starts a fling when a touch ends while moving, and then suppresses the next tap. The
 * events before `touchEnd` are backdated by this time, so the velocity at the end is zero.
 */
const REST_BEFORE_LIFT_MS = 120;

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Adds intermediate points, because gesture handlers activate only after several moves. */
function subdividePath(points: Point[]): Point[] {
  const moveCount = Math.ceil(MOVE_COUNT / (points.length - 1));
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    if (!previous) return [point];
    return Array.from({ length: moveCount }, (_, moveIndex) =>
      interpolatePoint(previous, point, (moveIndex + 1) / moveCount),
    );
  });
}

/** Plays `steps`, each of which has one point per finger. Playwright itself can only tap. */
async function dispatchTouches(
  page: Page,
  steps: Point[][],
  waitAfterStart?: () => Promise<void>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, points] of steps.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: points.map((point, id) => ({ ...point, id })),
      timestamp: (Date.now() - REST_BEFORE_LIFT_MS) / 1000,
    });
    if (index === 0) await waitAfterStart?.();
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** The page coordinates at the fractions `x` and `y` of `locator`'s box; its centre by default. */
export async function getPoint(locator: Locator, x = 0.5, y = 0.5): Promise<Point> {
  // A trial action waits until the element is visible, has stopped moving and is not covered.
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

/** Drags one finger through `points`. */
export async function dragTouch(page: Page, points: Point[]): Promise<void> {
  const steps = subdividePath(points).map((point) => [point]);
  await dispatchTouches(page, steps);
}

/** Presses `item` of a sortable list until the list scales it up, then drags it to `end`. */
export async function dragSortableItem(item: Locator, end: Point): Promise<void> {
  const steps = subdividePath([await getPoint(item), end]).map((point) => [point]);
  const getWidth = () => item.evaluate((element) => element.getBoundingClientRect().width);
  const initialWidth = await getWidth();
  await dispatchTouches(item.page(), steps, () =>
    expect.poll(getWidth).toBeGreaterThan(initialWidth),
  );
}

/** Moves two fingers around `center` until their distance has changed by the factor `scale`. */
export async function pinchTouch(page: Page, center: Point, scale: number): Promise<void> {
  const startRadius = 40;
  const offsets = subdividePath([
    { x: startRadius, y: 0 },
    { x: startRadius * scale, y: 0 },
  ]);
  const steps = offsets.map((offset) => [
    { x: center.x - offset.x, y: center.y },
    { x: center.x + offset.x, y: center.y },
  ]);
  await dispatchTouches(page, steps);
}
