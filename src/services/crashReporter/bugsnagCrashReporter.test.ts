import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';

import { createBugsnagCrashReporter } from './bugsnagCrashReporter';

const MARKER = 'ZXQ_MARKER';
const API_KEY = 'a'.repeat(32);
const BUNDLE = 'address at index.android.bundle';

// The two libraries through which Bugsnag reaches the disk. Any use of either is recorded.
const mockDiskAccess = jest.fn();
jest.mock('expo-file-system', () => new Proxy({}, { get: (_, name) => mockDiskAccess(name) }));
jest.mock('expo-secure-store', () => new Proxy({}, { get: (_, name) => mockDiskAccess(name) }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The preset replaces `fetch` with a stub, so these come from Node's own context.
const nodeFetch = runInThisContext('fetch');
globalThis.AbortController = runInThisContext('AbortController');

let server;
let reports;
let reactNativeErrorHandler;

beforeEach(() => {
  reports = [];
  reactNativeErrorHandler = jest.fn();
  globalThis.fetch = jest.fn(nodeFetch);
  ErrorUtils.setGlobalHandler(reactNativeErrorHandler);
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function startReporter(respond = (response) => response.end(), apiKey = API_KEY) {
  server = createServer(async (request, response) => {
    reports.push({ headers: request.headers, body: await json(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return createBugsnagCrashReporter({
    apiKey,
    appVersion: '1.2.3',
    osVersion: '16',
    endpoints: { notify: url, sessions: url },
  });
}

function waitForDeliveries() {
  return Promise.allSettled(globalThis.fetch.mock.results.map(({ value }) => value));
}

/** Resolves when Bugsnag has passed the error on to React Native, which follows the delivery. */
function throwFatalError(error) {
  return new Promise((resolve) => {
    reactNativeErrorHandler.mockImplementation(resolve);
    ErrorUtils.getGlobalHandler()(error, true);
  });
}

function createError(name, message, frames, cause) {
  const stack = [`${name}: ${message}`, ...frames.map((frame) => `    at ${frame}`)].join('\n');
  return Object.assign(new Error(message), { name, stack, cause });
}

function createExpectedException(errorClass, columnNumber) {
  const frame = { file: BUNDLE, lineNumber: 1, columnNumber, method: 'anonymous' };
  return { errorClass, type: 'expojs', stacktrace: [frame] };
}

test('sends exactly the allowed fields of an error that holds text everywhere', async () => {
  const reporter = await startReporter();
  const cause = createError(MARKER, MARKER, [`parse (${BUNDLE}:1:200)`], { text: MARKER });
  const message = `${MARKER}\n at ${MARKER} (${BUNDLE}:4111:1111)`;
  const frames = [`${MARKER} (${BUNDLE}:1:100)`, `render (${MARKER}.js:1:1)`];

  reporter.notify(createError('TypeError', message, frames, cause));
  await waitForDeliveries();

  expect(reports.map(({ body }) => body)).toEqual([
    {
      notifier: { name: 'Bugsnag Expo', version: expect.any(String), url: expect.any(String) },
      events: [
        {
          exceptions: [
            createExpectedException('TypeError', 100),
            createExpectedException('Error', 200),
            { errorClass: 'InvalidError', type: 'expojs', stacktrace: [] },
          ],
          unhandled: false,
          app: { version: '1.2.3' },
          device: { osName: 'android', osVersion: '16' },
        },
      ],
    },
  ]);
  expect(reports[0].headers['bugsnag-api-key']).toBe(API_KEY);
  expect(JSON.stringify(reports)).not.toContain(MARKER);
});

test.each([MARKER, { name: MARKER, message: MARKER }])(
  'sends nothing of the thrown value %j',
  async (value) => {
    const reporter = await startReporter();

    reporter.notify(value);
    await waitForDeliveries();

    expect(reports).toHaveLength(1);
    expect(JSON.stringify(reports)).not.toContain(MARKER);
  },
);

test('reports an uncaught error without its message', async () => {
  await startReporter();

  await throwFatalError(new RangeError(MARKER));

  expect(reports[0].body.events).toMatchObject([{ unhandled: true }]);
  expect(JSON.stringify(reports)).not.toContain(MARKER);
});

test('sends no session at start', async () => {
  await startReporter();

  expect(globalThis.fetch).not.toHaveBeenCalled();
});

test.each([
  ['hangs', () => undefined],
  ['refuses', (response) => response.writeHead(503).end()],
  ['resets the connection', (response) => response.destroy()],
])('makes one attempt and writes nothing to disk when the server %s', async (_, respond) => {
  await startReporter(respond);

  await throwFatalError(new Error(MARKER));

  expect(globalThis.fetch).toHaveBeenCalledTimes(1);
  expect(mockDiskAccess).not.toHaveBeenCalled();
});

test('does not throw for an error that is its own cause', async () => {
  const reporter = await startReporter();
  const error = new Error(MARKER);
  error.cause = error;

  expect(() => reporter.notify(error)).not.toThrow();
});

test('is off without an API key', async () => {
  const reporter = await startReporter(undefined, '');

  reporter.notify(new Error(MARKER));

  expect(globalThis.fetch).not.toHaveBeenCalled();
  expect(ErrorUtils.getGlobalHandler()).toBe(reactNativeErrorHandler);
});
