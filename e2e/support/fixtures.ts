import { test as baseTest, type Route } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { findRecordingPath, RECORDING_TIME } from '../../tests/support/recordings';

/** `sample` is the exported dev entry; `recorded` is the exported production entry on recordings. */
export type DataSource = 'sample' | 'recorded';

export type AppOptions = { dataSource: DataSource };

const EXPORT_DIRECTORIES = { sample: 'dev/build/web', recorded: 'build/web' };
const LOOPBACK_HOST = '127.0.0.1';

function fulfillFromRecordings(route: Route) {
  const path = findRecordingPath(route.request().url());
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return route.fulfill(path ? { path, headers } : { status: 404, headers });
}

/** Runs in the page. Shifts `Date` only, so that timers and animation frames stay native. */
function shiftClock(offsetMs: number) {
  const NativeDate = Date;
  const now = () => NativeDate.now() + offsetMs;
  globalThis.Date = new Proxy(NativeDate, {
    construct: (target, values, newTarget) =>
      Reflect.construct(target, values.length > 0 ? values : [now()], newTarget),
    get: (target, property) => (property === 'now' ? now : Reflect.get(target, property)),
  });
}

/** Serves the exported app on loopback, starts its clock at `RECORDING_TIME`, and lets no request out. */
export const test = baseTest.extend<object, AppOptions & { serverUrl: string }>({
  dataSource: ['sample', { option: true, scope: 'worker' }],
  serverUrl: [
    async ({ dataSource }, provideFixture) => {
      const server = createServer(sirv(EXPORT_DIRECTORIES[dataSource], { single: true }));
      await once(server.listen(0, LOOPBACK_HOST), 'listening');
      await provideFixture(`http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ serverUrl }, provideFixture) => provideFixture(serverUrl),
  context: async ({ context, dataSource }, provideFixture) => {
    await context.route(
      (url) => url.hostname !== LOOPBACK_HOST,
      (route) => (dataSource === 'recorded' ? fulfillFromRecordings(route) : route.abort()),
    );
    await context.addInitScript(shiftClock, Date.parse(RECORDING_TIME) - Date.now());
    await provideFixture(context);
  },
});
