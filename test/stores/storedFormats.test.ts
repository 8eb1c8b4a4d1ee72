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
// a default instead; update the snapshot only for a new key or a field that is no longer required.
test('storage keys and their required fields are those of the last release', () => {
  const paths = jest.mocked(createPersistedAtom).mock.calls.flatMap(([key, schema]) => {
    return [key, ...listRequiredPaths(z.toJSONSchema(schema, { io: 'input' }), key)];
  });

  expect([...new Set(paths)].sort().join('\n')).toMatchSnapshot();
});
