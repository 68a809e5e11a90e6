import { ANALYTICS_EVENT, CRASH_REPORT } from './support/bodies';
import { startApi } from './support/testServer';

describe.each([
  ['/v1/analytics', ANALYTICS_EVENT, { msg: 'analytics event', event: ANALYTICS_EVENT }],
  ['/v1/crash', CRASH_REPORT, { msg: 'crash report', report: CRASH_REPORT }],
])('POST %s', (route, body, expectedEntry) => {
  it('returns 204', async () => {
    const api = await startApi();

    expect(await api.post(route, body)).toMatchObject({ status: 204, text: '' });
  });

  it('writes the body as a JSON log line', async () => {
    const api = await startApi();

    await api.post(route, body);

    expect(api.getLogEntries()).toMatchObject([expectedEntry, { msg: 'request completed' }]);
  });

  it('refuses an unknown field', async () => {
    const api = await startApi();

    const response = await api.post(route, { ...body, deviceId: 'a1' });

    expect(response.status).toBe(400);
    expect(api.logLines.join('')).not.toContain(expectedEntry.msg);
  });
});
