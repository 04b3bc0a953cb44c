import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createClient } from '@hey-api/openapi-ts';
import openapiTypescript, { astToString } from 'openapi-typescript';

const DOCUMENT_URL = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL('../src/contracts/', import.meta.url);
const HEADER = '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n';

async function generateTypes(documentText: string): Promise<string> {
  const nodes = await openapiTypescript(documentText, {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
    defaultNonNullable: false,
  });
  return astToString(nodes);
}

async function generateZodSchemas(documentText: string): Promise<string> {
  // The generator empties its output directory, so it cannot write to src/contracts itself.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'drillside-contracts-'));
  try {
    await createClient({
      input: JSON.parse(documentText),
      output: { path: temporaryDirectory, header: null },
      plugins: [{ name: 'zod', compatibilityVersion: 4, requests: false, responses: false }],
      logs: { level: 'silent', file: false },
    });
    return await readFile(path.join(temporaryDirectory, 'zod.gen.ts'), 'utf8');
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

function generateLimits(documentText: string): string {
  const limits: unknown = JSON.parse(documentText).info['x-limits'];
  if (limits === undefined) {
    throw new Error("server/openapi.json has no info['x-limits']");
  }
  return `export const LIMITS = ${JSON.stringify(limits, null, 2)} as const;\n`;
}

async function writeContract(fileName: string, source: string): Promise<void> {
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY_URL), HEADER + source);
}

const documentText = await readFile(DOCUMENT_URL, 'utf8');
await mkdir(OUTPUT_DIRECTORY_URL, { recursive: true });
await writeContract('api.gen.ts', await generateTypes(documentText));
await writeContract('zod.gen.ts', await generateZodSchemas(documentText));
await writeContract('limits.gen.ts', generateLimits(documentText));
