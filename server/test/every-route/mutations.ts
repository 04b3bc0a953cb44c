import { randomUUID } from 'node:crypto';
import { computeSha256 } from '../../src/lib/tokens.js';

const SEED = process.env.INPUT_SEED ?? 'drillside';
const VALUES_PER_FIELD = Number(process.env.INPUT_VALUES_PER_FIELD ?? 8);
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const NESTING_DEPTH = 20_000;

const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\0',
  'x'.repeat(5000),
  'ﷺ'.repeat(30),
  `'"\\%_:*&|!(){},`,
  NIL_UUID,
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2098-02-30T25:00',
];
const NUMBERS = ['-1', '0', '0.5', '32768', '2147483648', '9007199254740991', '1e308', '1e999'];

const JSON_VALUES = [
  ...[...TEXTS, 'a\ud800', '\udc00', null, true, [], [null], {}].map((value) =>
    JSON.stringify(value),
  ),
  ...NUMBERS,
  '{"__proto__":{"role":"owner"}}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
];
// The last three are a lone surrogate, a truncated character and a repeated parameter.
const URL_VALUES = [
  ...TEXTS.map(encodeURIComponent),
  ...NUMBERS,
  '%ED%A0%80',
  '%E0%A4%A',
  '1&limit=1&limit=2',
];
const HEADER_VALUES = ['', 'bytes 1-0/2', 'bytes 0-0/0', 'bytes -1-0/2', `bytes 0-${2 ** 70}/2`];

/** Sort keys that have the shape of some list's cursor, with values that no row has. */
const CURSORS = [
  [],
  null,
  [-(2 ** 31)],
  [1e308],
  ['\0', '\0'],
  [NIL_UUID, NIL_UUID],
  ['0000-01-01T00:00:00Z', NIL_UUID],
  [`9999-12-31T23:59:59.${'9'.repeat(200)}Z`, NIL_UUID],
  ['9999-12-31T23:59:59-23:59', 2 ** 31 - 1, '0000-01-01T00:00:00Z', NIL_UUID],
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** The same seed and field give the same values. Different fields get different ones. */
function pickValues(values, fieldLabel) {
  return values
    .map((value, index) => ({ value, rank: computeSha256(`${SEED} ${fieldLabel} ${index}`) }))
    .sort((first, second) => (first.rank < second.rank ? -1 : 1))
    .slice(0, VALUES_PER_FIELD)
    .map(({ value }) => value);
}

function listFieldPaths(value, path = []) {
  const entries = value !== null && typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listFieldPaths(child, [...path, key]))];
}

/** Works on text, because JSON.stringify cannot write `1e999` or deep nesting. */
function replaceField(body, path, json) {
  const marker = randomUUID();
  const root = { body: structuredClone(body) };
  const keys = ['body', ...path];
  keys.slice(0, -1).reduce((parent, key) => parent[key], root)[keys.at(-1)] = marker;
  return JSON.stringify(root.body).replace(`"${marker}"`, () => json);
}

const VALUES_BY_LOCATION = { params: URL_VALUES, query: URL_VALUES, headers: HEADER_VALUES };

/** Yields valid inputs of `operation`, in each of which one field has an invalid or extreme value. */
export function* generateMutations(operation, scenario) {
  const template = operation.createInput(scenario);

  for (const [location, values] of Object.entries(VALUES_BY_LOCATION)) {
    for (const name of Object.keys(template[location])) {
      const field = `${location}.${name}`;
      const pickedValues = pickValues(values, `${operation.name} ${field}`);
      for (const value of name === 'cursor' ? [...pickedValues, ...CURSORS] : pickedValues) {
        const input = operation.createInput(scenario);
        input[location][name] = value;
        yield { field, value, input };
      }
    }
  }

  if (template.body === undefined || Buffer.isBuffer(template.body)) return;
  for (const path of listFieldPaths(template.body)) {
    const field = ['body', ...path].join('.');
    for (const value of pickValues(JSON_VALUES, `${operation.name} ${field}`)) {
      const input = operation.createInput(scenario);
      yield { field, value, input: { ...input, body: replaceField(input.body, path, value) } };
    }
  }
}
