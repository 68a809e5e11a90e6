import { renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';

import './environment';
import { encodeRecords } from '../../support/encodeRecords';
import { createFakeServices, createMemoryStore } from '../../support/fakeServices';

/** Renders the app on a store with the given data. `configureServices` runs before the render. */
export async function launchApp({ configureServices, onCommit, ...storedData } = {}) {
  const keyValueStore = createMemoryStore(await encodeRecords(storedData));
  return renderApp(keyValueStore, { configureServices, onCommit });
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
