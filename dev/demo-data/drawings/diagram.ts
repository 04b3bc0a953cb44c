import type { DrawingBody } from '@/contracts/api.gen';

import { compileDiagram } from '../../../server/src/modules/starter-library/notation/compile-diagram';
import type { Diagram } from '../../../server/src/modules/starter-library/notation/diagram';

/** A drawing in the starter library's notation. */
export type DemoDrawing = Diagram & Pick<DrawingBody, 'title' | 'kind' | 'tags' | 'description'>;

export function toDrawingBody(drawing: DemoDrawing): DrawingBody {
  const { title, kind, tags, description } = drawing;
  return { ...compileDiagram(drawing), title, kind, tags, description };
}
