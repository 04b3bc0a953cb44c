import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Values for the fields whose rules their JSON schema does not state. */
const EXAMPLE_BY_FIELD = {
  email: 'newcomer@example.test',
  timeZone: 'America/Toronto',
  startsAt: '2098-03-04T18:00',
  endsAt: '2098-03-04T19:30',
  from: '2098-03-01',
  to: '2098-04-01',
  until: '2098-03-31',
  endMs: 2000,
  cursor: undefined,
  before: undefined,
  'content-range': 'bytes 0-0/2',
};

function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** A valid value with every optional property. `examples` gives values by field name. */
function createExample(reference, examples, name?) {
  if (name in examples) return examples[name];
  const schema = resolveSchema(reference);
  const alternatives = schema.oneOf ?? schema.anyOf ?? schema.allOf;
  if (alternatives) return createExample(alternatives[0], examples);
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];

  switch (schema.format ?? [schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties).map(([key, property]) => [
          key,
          createExample(property, examples, key),
        ]),
      );
    case 'array':
      return [createExample(schema.items, examples)];
    case 'integer':
    case 'number':
      return 1;
    case 'boolean':
      return true;
    case 'uuid':
      return randomUUID();
    case 'date':
      return '2098-03-04';
    case 'date-time':
      return '2098-03-04T18:00:00Z';
    default:
      return 'example';
  }
}

/** `/teams/{id}/members/{userId}` takes `pathIds.teams` and `pathIds.members`. */
function createPathParameters(path, pathIds) {
  const entries = [...path.matchAll(/([\w-]+)\/\{(\w+)\}/g)].map(([, collection, name]) => {
    const id = pathIds[collection];
    if (!id) throw new Error(`createScenario has no id for {${name}} of ${path}`);
    return [name, id];
  });
  return Object.fromEntries(entries);
}

function createOperation(path, method, definition, bodySchema) {
  const itemType = bodySchema?.properties?.itemType?.const;
  const variant = itemType ?? bodySchema?.properties?.audience?.const;
  const createParameters = (location, examples) =>
    Object.fromEntries(
      (definition.parameters ?? [])
        .filter((parameter) => parameter.in === location)
        .map(({ name, schema }) => [name, createExample(schema, examples, name)]),
    );

  return {
    name: `${method} ${path}${variant ? ` (${variant})` : ''}`,
    method,
    path,
    isPublic: definition.security?.length === 0,

    /** The valid input that refers to the resources of a scenario. */
    createInput({ fieldIds, pathIds }) {
      const examples = { ...EXAMPLE_BY_FIELD, ...fieldIds };
      const isBinary = bodySchema?.format === 'binary';
      return {
        params: createPathParameters(path, {
          ...pathIds,
          items: fieldIds[`${itemType ?? 'drawing'}Id`],
        }),
        query: createParameters('query', examples),
        headers: createParameters('header', examples),
        body: isBinary ? Buffer.alloc(1) : bodySchema && createExample(bodySchema, examples),
      };
    },
  };
}

function listBodySchemas({ requestBody }) {
  if (!requestBody) return [undefined];
  const schema = resolveSchema(Object.values(requestBody.content)[0].schema);
  return (schema.oneOf ?? [schema]).map(resolveSchema);
}

/** Every route of openapi.json, once for each alternative of its request body. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, definitions]) =>
  Object.entries(definitions).flatMap(([method, definition]) =>
    listBodySchemas(definition).map((bodySchema) =>
      createOperation(path, method.toUpperCase(), definition, bodySchema),
    ),
  ),
);

/** For `test.each`, which would truncate a title that it reads from a property. */
export function listCases(operations) {
  return operations.map((operation) => [operation.name, operation]);
}

/** Sends path and query parameters as given, so that they can hold invalid percent-encoding. */
export function sendInput(client, { method, path }, { params, query, headers, body }) {
  const search = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${value}`))
    .join('&');
  const url = `${path.replace(/\{(\w+)\}/g, (_match, name) => params[name])}?${search}`;
  const contentType = Buffer.isBuffer(body) ? 'application/octet-stream' : 'application/json';
  const bodyHeaders = body === undefined ? {} : { 'content-type': contentType };
  return client.callRoute(method, url, body, { ...bodyHeaders, ...headers });
}
