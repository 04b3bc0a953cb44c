import { getSurfaceExtent } from '@/domain/drawing/surface';

import { compileDiagram } from '../../server/src/modules/starter-library/notation/compile-diagram';
import type { Action } from '../../server/src/modules/starter-library/notation/diagram';
import { getExtent } from '../../server/src/modules/starter-library/notation/surface-extent';
import { SURFACE_SPECS } from '../support/shapes';

test.each(SURFACE_SPECS)('the notation has the same extent as the renderer for %j', (spec) => {
  expect(getExtent(spec)).toEqual(getSurfaceExtent(spec));
});

test.each<[Action, string]>([
  [['run', 'C', [20, 0]], 'The diagram has no player named C'],
  [['run', 'A'], 'The run of player A has an empty path'],
  [['carry', 'B', [20, 0]], 'Player B has no ball to carry'],
  [['pass', 'B', 'A'], 'Player B has no ball for a pass'],
])('the action %j is rejected', (action, message) => {
  expect(() =>
    compileDiagram({
      sport: 'soccer',
      surface: 'half',
      home: { A: [10, 0], B: [30, 0] },
      balls: ['A'],
      frames: [[action]],
    }),
  ).toThrow(message);
});
