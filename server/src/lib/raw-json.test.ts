import { expect, it } from 'vitest';
import { z } from 'zod';

import { RawJson, serializerCompiler } from './raw-json.js';

const schema = z.array(z.object({ title: z.string(), frame: z.instanceof(RawJson) }));
const serialize = serializerCompiler({ schema, method: 'GET', url: '/items' });

it('embeds each raw text at its own position, whatever characters it has', () => {
  const frames = [{ label: '$& "left" \\' }, [1, 2]];
  const rows = frames.map((frame) => ({ title: '$1', frame: new RawJson(JSON.stringify(frame)) }));

  expect(JSON.parse(serialize(rows))).toEqual(frames.map((frame) => ({ title: '$1', frame })));
});

it('drops raw text that the schema does not declare', () => {
  const row = { hidden: new RawJson('1'), title: 'Rondo', frame: new RawJson('2') };

  expect(serialize([row])).toBe('[{"title":"Rondo","frame":2}]');
});
