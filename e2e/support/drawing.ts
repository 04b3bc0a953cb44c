import type { Locator, Page } from '@playwright/test';

import { dragTouch, getPoint } from './touch';

/** Fractions of the drawing area's width and height. */
type Position = [x: number, y: number];

export function getDrawingArea(page: Page): Locator {
  return page.getByRole('img', { name: /^Drawing area/ });
}

export async function openNewDrill(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Library' }).tap();
  await page.getByRole('button', { name: 'Create', exact: true }).tap();
  await page.getByRole('button', { name: /^Drill, / }).tap();
}

export async function pickTool(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('radio', { name, exact: true }).tap();
}

export async function tapDrawing(page: Page, ...positions: Position[]): Promise<void> {
  for (const position of positions) {
    const { x, y } = await getPoint(getDrawingArea(page), ...position);
    await page.touchscreen.tap(x, y);
  }
}

export async function dragOnDrawing(page: Page, ...positions: Position[]): Promise<void> {
  const area = getDrawingArea(page);
  const [start, end] = [await getPoint(area, 0, 0), await getPoint(area, 1, 1)];
  await dragTouch(
    page,
    positions.map(([x, y]) => ({
      x: start.x + (end.x - start.x) * x,
      y: start.y + (end.y - start.y) * y,
    })),
  );
}
