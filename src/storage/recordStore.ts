import * as z from 'zod';

import type { KeyValueStore } from '@/core/keyValueStore';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** Why a stored record could not be read. */
export type ReadProblem = 'corrupt' | 'newerFormat';

/** A write was refused because the stored record has a newer format version. */
export class NewerFormatError extends Error {}

export interface RecordStore {
  /** Reads the records with `fromKey <= key < toKey`, skipping and reporting unreadable ones. */
  readRange<Data>(schema: z.ZodType<Data>, fromKey: string, toKey: string): Promise<Data[]>;
  listKeys(fromKey: string, toKey: string): Promise<string[]>;
  write<Data>(schema: z.ZodType<Data>, key: string, data: Data): Promise<void>;
  remove(keys: string[]): Promise<void>;
  removeAll(): Promise<void>;
}

/** Stores each record under its own key as `{ version, data }`, validated in both directions. */
export function createRecordStore(
  keyValueStore: KeyValueStore,
  onUnreadable: (problem: ReadProblem) => void,
): RecordStore {
  const unreadableRecords = new Map<string, { problem: ReadProblem; json: string }>();
  // Only this process writes the store, so the key list is read once and then kept up to date.
  let cachedKeys: Set<string> | undefined;

  async function getKeys(): Promise<Set<string>> {
    cachedKeys ??= new Set(await keyValueStore.getAllKeys());
    return cachedKeys;
  }

  async function listKeys(fromKey: string, toKey: string): Promise<string[]> {
    return [...(await getKeys())].filter((key) => key >= fromKey && key < toKey);
  }

  return {
    listKeys,

    async readRange(schema, fromKey, toKey) {
      const keys = await listKeys(fromKey, toKey);
      if (keys.length === 0) return [];
      const entries = await keyValueStore.multiGet(keys);
      return entries.flatMap(([key, json]) => {
        if (json === null) return [];
        const result = decodeRecord(schema, json);
        if ('data' in result) return [result.data];
        if (!unreadableRecords.has(key)) onUnreadable(result.problem);
        unreadableRecords.set(key, { problem: result.problem, json });
        return [];
      });
    },

    async write(schema, key, data) {
      const json = JSON.stringify({ version: FORMAT_VERSION, data: schema.parse(data) });
      const unreadable = unreadableRecords.get(key);
      if (unreadable?.problem === 'newerFormat') {
        throw new NewerFormatError(`Record "${key}" has a format version above ${FORMAT_VERSION}`);
      }
      if (unreadable) {
        await keyValueStore.setItem(`corrupt:${key}`, unreadable.json);
        unreadableRecords.delete(key);
      }
      await keyValueStore.setItem(key, json);
      cachedKeys?.add(key);
    },

    async remove(keys) {
      await keyValueStore.multiRemove(keys);
      for (const key of keys) cachedKeys?.delete(key);
    },

    async removeAll() {
      const keys = await keyValueStore.getAllKeys();
      if (keys.length > 0) await keyValueStore.multiRemove(keys);
      cachedKeys = new Set();
      unreadableRecords.clear();
    },
  };
}

function decodeRecord<Data>(
  schema: z.ZodType<Data>,
  json: string,
): { data: Data } | { problem: ReadProblem } {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(json));
    return version > FORMAT_VERSION ? { problem: 'newerFormat' } : { data: schema.parse(data) };
  } catch {
    return { problem: 'corrupt' };
  }
}
