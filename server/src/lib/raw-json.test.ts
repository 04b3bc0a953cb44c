import { expect, test } from 'vitest';
import { z } from 'zod';
import { RawJson, serializerCompiler } from './raw-json.js';

const schema = z.array(z.object({ title: z.string(), frame: z.instanceof(RawJson) }));
const serializeRows = serializerCompiler({ schema, method: 'GET', url: '/items' });

test('embeds each raw text at its own position, whatever characters it has', () => {
  const frames = [{ label: '$& "left" \\' }, [1, 2]];
  const rows = frames.map((frame) => ({ title: '$1', frame: new RawJson(JSON.stringify(frame)) }));

  expect(JSON.parse(serializeRows(rows))).toEqual(frames.map((frame) => ({ title: '$1', frame })));
});

test('drops raw text that the schema does not declare', () => {
  const row = { hidden: new RawJson('1'), title: 'Rondo', frame: new RawJson('2') };

  expect(serializeRows([row])).toBe('[{"title":"Rondo","frame":2}]');
});
