import { atom, type Getter, type Setter, type WritableAtom } from 'jotai';
import type { ZodType } from 'zod';

import { servicesAtom } from './services';

type Update<Value> = Value | ((previous: Value) => Value);

/** Its write resolves once the value is on disk; readers see the value only then. */
export type PersistedAtom<Value> = WritableAtom<Value, [Update<Value>], Promise<void>>;

const storedItemsAtom = atom<Record<string, string>>({});
const lastOperationAtom = atom<Promise<void>>(Promise.resolve());
const isStorageClosedAtom = atom(false);

/** Runs storage operations in call order, so that each update sees the one before it. */
function enqueueOperation(get: Getter, set: Setter, operation: () => Promise<void>): Promise<void> {
  const result = get(lastOperationAtom).then(operation);
  const ignoreError = (): void => undefined; // The caller receives the error through `result`.
  set(lastOperationAtom, result.catch(ignoreError));
  return result;
}

function parseStoredItem<Value>(
  item: string | undefined,
  schema: ZodType<Value>,
): Value | undefined {
  if (item === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(item));
  } catch {
    return undefined;
  }
}

/**
 * Creates state that survives a restart. A stored item that does not match `schema` reads as
 * `initialValue`, so a later release must keep accepting what an earlier one stored.
 */
export function createPersistedAtom<Value>(
  key: string,
  schema: ZodType<Value>,
  initialValue: Value,
): PersistedAtom<Value> {
  const itemAtom = atom((get) => get(storedItemsAtom)[key]);
  const valueAtom = atom((get) => parseStoredItem(get(itemAtom), schema) ?? initialValue);

  return atom(
    (get) => get(valueAtom),
    (get, set, update: Update<Value>) =>
      enqueueOperation(get, set, async () => {
        const item = JSON.stringify(update instanceof Function ? update(get(valueAtom)) : update);
        if (get(isStorageClosedAtom) || item === get(itemAtom)) return;
        const { storage, crashReporter } = get(servicesAtom);
        // With a full disk the value is kept in memory, so that it still reaches the server.
        await storage.writeItem(key, item).catch(crashReporter.reportError);
        set(storedItemsAtom, (items) => ({ ...items, [key]: item }));
      }),
  );
}

/** Unreadable storage loads as empty: everything in it but unsent reports is synced again. */
export const loadStorageAtom = atom(null, async (get, set) => {
  const { storage, crashReporter } = get(servicesAtom);
  await storage.readAll().then((items) => set(storedItemsAtom, items), crashReporter.reportError);
});

/** Deletes every item and ignores later writes, such as the reply to a request still in flight. */
export const closeStorageAtom = atom(null, (get, set) => {
  set(isStorageClosedAtom, true);
  return enqueueOperation(get, set, () => get(servicesAtom).storage.clear());
});
