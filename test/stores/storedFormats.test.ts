import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import '@/navigation/ModeSwitch';
import { createPersistedAtom } from '@/stores/persistence';

jest.mock('@/stores/persistence', () => {
  const persistence = jest.requireActual('@/stores/persistence');
  return { ...persistence, createPersistedAtom: jest.fn(persistence.createPersistedAtom) };
});

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** Lists the path of each field that a stored item must have to be read. */
function listRequiredPaths(schema: JsonSchema, path: string): string[] {
  const fields = (schema.required ?? []).flatMap((name) => {
    const fieldSchema = schema.properties?.[name] as JsonSchema;
    return [`${path}.${name}`, ...listRequiredPaths(fieldSchema, `${path}.${name}`)];
  });
  const nestedSchemas = [schema.items, schema.additionalProperties, schema.anyOf, schema.oneOf]
    .flat()
    .filter((nested) => typeof nested === 'object');
  return [...fields, ...nestedSchemas.flatMap((nested) => listRequiredPaths(nested, path))];
}

// A renamed key or a new required field discards what installed apps have stored. Give the field
// a default instead; update storedFormats.txt only for a new key or a field that became optional.
test('storage keys and their required fields are those of the last release', () => {
  const paths = jest.mocked(createPersistedAtom).mock.calls.flatMap(([key, schema]) => {
    return [key, ...listRequiredPaths(z.toJSONSchema(schema, { io: 'input' }), key)];
  });

  const expectedPaths = readFileSync(join(__dirname, 'storedFormats.txt'), 'utf8');
  expect([...new Set(paths)].sort()).toEqual(expectedPaths.trim().split(/\s+/));
});
