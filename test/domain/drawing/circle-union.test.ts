import { traceCircleUnion } from '@/domain/drawing/circle-union';

function buildTriangle(radius) {
  return [
    { x: 0, y: 0, radius },
    { x: 100, y: 0, radius },
    { x: 50, y: 87, radius },
  ];
}

function countArcs(circles) {
  return traceCircleUnion(circles).map((outline) => outline.match(/A/g).length);
}

test('three circles with a common area have one outline of three arcs', () => {
  expect(countArcs(buildTriangle(80))).toEqual([3]);
});

test('a gap enclosed by three circles has an outline of its own', () => {
  expect(countArcs(buildTriangle(53))).toEqual([3, 3]);
});

test('separate circles keep separate outlines', () => {
  expect(traceCircleUnion(buildTriangle(40))).toHaveLength(3);
});

test('an identical or enclosed circle adds no outline', () => {
  const circle = { x: 50, y: 50, radius: 40 };
  expect(traceCircleUnion([{ ...circle, radius: 10 }, circle, { ...circle }])).toEqual(
    traceCircleUnion([circle]),
  );
});
