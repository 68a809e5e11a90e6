import { renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { createRecordStore } from '@/storage/recordStore';
import { createRepositories } from '@/storage/repositories';

import './environment';
import { createFakeServices, createMemoryStore } from '../../support/fakeServices';

/** Renders the app on a store with the given data. `configureServices` runs before the render. */
export async function launchApp({
  workouts = [],
  sessions = [],
  settings = null,
  rawRecords = {},
  ...renderOptions
} = {}) {
  const keyValueStore = createMemoryStore(rawRecords);
  const repositories = createRepositories(createRecordStore(keyValueStore, () => {}));
  for (const workout of workouts) await repositories.workouts.save(workout);
  for (const session of sessions) await repositories.sessions.save(session);
  if (settings) await repositories.settings.save({ ...DEFAULT_SETTINGS, ...settings });
  return renderApp(keyValueStore, renderOptions);
}

/** Discards everything except the stored data, then renders the app `downtimeSec` later. */
export async function restartApp({ services }, downtimeSec = 0) {
  const restartAtMs = Date.now() + downtimeSec * 1_000;
  await screen.unmountAsync();
  jest.clearAllTimers();
  jest.setSystemTime(restartAtMs);
  return renderApp(services.keyValueStore);
}

async function renderApp(keyValueStore, { configureServices, onCommit = () => {} } = {}) {
  const { services, device } = createFakeServices(keyValueStore);
  configureServices?.(services);
  await renderAsync(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  );
  return { services, device };
}
