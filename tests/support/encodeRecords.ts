import { DEFAULT_SETTINGS } from '@/core/settings';
import { createRecordStore } from '@/storage/recordStore';
import { createRepositories } from '@/storage/repositories';

/** Returns `rawRecords` plus the keys and values that the app stores for the given data. */
export async function encodeRecords({ workouts = [], sessions = [], settings, rawRecords }) {
  const records = { ...rawRecords };
  const keyValueStore = {
    getAllKeys: async () => [],
    multiGet: async () => [],
    setItem: async (key, value) => Object.assign(records, { [key]: value }),
  };
  const repositories = createRepositories(createRecordStore(keyValueStore, () => {}));
  for (const workout of workouts) await repositories.workouts.save(workout);
  for (const session of sessions) await repositories.sessions.save(session);
  if (settings) await repositories.settings.save({ ...DEFAULT_SETTINGS, ...settings });
  return records;
}
