import { renderPlanHtml } from '@/domain/plans/print-plan';

import { buildPlanBlock } from '../../support/builders';
import { buildEvent } from '../../support/calendar-builders';
import { buildDrawing, buildPlan } from '../../support/plan-builders';

test('every text of a user is escaped', () => {
  const text = '<b>3 < 4</b>';
  const shapes = [
    { id: 'a', type: 'text', style: 'default', x: 0.5, y: 0.5, label: text },
  ] as const;
  const drawing = buildDrawing({ title: `${text}!`, frames: [{ shapes: [...shapes] }] });
  const block = buildPlanBlock({
    name: text,
    notes: text,
    leaderName: text,
    drawingId: drawing.id,
  });
  const plan = buildPlan({
    title: text,
    description: text,
    ownerName: text,
    blocks: [block],
    drawings: [drawing],
  });

  const html = renderPlanHtml(plan, buildEvent({ location: text }));

  expect(html).not.toContain('<b>');
  expect(html).toContain('3 &');
});

test('each frame of a drill is printed, with a legend of its symbols', () => {
  const [frame] = buildDrawing().frames;
  const drawing = buildDrawing({ frames: [frame!, frame!, frame!] });
  const plan = buildPlan({
    blocks: [buildPlanBlock({ drawingId: drawing.id })],
    drawings: [drawing],
  });

  const html = renderPlanHtml(plan, undefined);

  expect(html.match(/<figure/g)).toHaveLength(3);
  expect(html).toContain('<h2>Legend</h2>');
});

test('a deleted drill is named as removed', () => {
  const plan = buildPlan({
    blocks: [buildPlanBlock({ drawingId: 'deleted' })],
    children: [{ id: 'deleted', status: 'removed' }],
  });
  expect(renderPlanHtml(plan, undefined)).toContain('Drill removed');
});
