import { describe, expect, test } from 'vitest';
import { idSchema, sportSchema } from '../../lib/schemas.js';
import { itemBodySchema } from '../items/schemas/body.js';
import { STARTER_ITEMS } from './catalog.js';
import { createItemBody, getStarterItemId } from './item-body.js';

const drawings = STARTER_ITEMS.filter((item) => item.kind !== 'plan');
const plans = STARTER_ITEMS.filter((item) => item.kind === 'plan');

test.each(sportSchema.options)('has 8 drills, 2 systems and 2 plans for %s', (sport) => {
  const counts = ['drill', 'system', 'plan'].map(
    (kind) => STARTER_ITEMS.filter((item) => item.sport === sport && item.kind === kind).length,
  );
  expect(counts).toEqual([8, 2, 2]);
});

test('gives every item its own valid id', () => {
  const ids = STARTER_ITEMS.map((item) => idSchema.parse(getStarterItemId(item)));
  expect(new Set(ids).size).toBe(STARTER_ITEMS.length);
});

test("has a lacrosse drawing on the women's field", () => {
  expect(drawings.map(createItemBody)).toContainEqual(
    expect.objectContaining({ sport: 'lacrosse', fieldVariant: 'womens' }),
  );
});

test.each(drawings)('$title is a valid drawing with tags and two or more frames', (drawing) => {
  const body = itemBodySchema.parse(createItemBody(drawing));
  expect(body.frames.length).toBeGreaterThanOrEqual(2);
  expect(body.tags).not.toEqual([]);
});

describe.each(plans)('$title', (plan) => {
  test('is a valid plan whose blocks add up to targetMinutes', () => {
    const { blocks, targetMinutes } = itemBodySchema.parse(createItemBody(plan));
    expect(blocks.reduce((total, { minutes }) => total + minutes, 0)).toBe(targetMinutes);
  });

  test('uses only published drawings of its sport', () => {
    expect(drawings.filter(({ sport }) => sport === plan.sport)).toEqual(
      expect.arrayContaining(plan.blocks.flatMap(({ drawing }) => drawing ?? [])),
    );
  });
});
