import { createNetInfoNetwork } from './netInfoNetwork';

const WIFI = {
  isConnected: true,
  isInternetReachable: true,
  details: { isConnectionExpensive: false },
};
const DISCONNECTED = { isConnected: false, isInternetReachable: false, details: null };

function createNetInfo(state) {
  return { configure: jest.fn(), addEventListener: jest.fn(), refresh: async () => state };
}

test.each([
  ['unmetered', WIFI],
  ['metered', { ...WIFI, details: { isConnectionExpensive: true } }],
  ['offline', { ...WIFI, isInternetReachable: false }],
  ['offline', DISCONNECTED],
])('reports %s for %j', async (expected, state) => {
  expect(await createNetInfoNetwork(createNetInfo(state)).fetchState()).toBe(expected);
});

test("turns off the library's reachability request", () => {
  const netInfo = createNetInfo(WIFI);

  createNetInfoNetwork(netInfo);

  expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('reports a repeated state once', () => {
  const netInfo = createNetInfo(WIFI);
  const listener = jest.fn();
  createNetInfoNetwork(netInfo).onStateChange(listener);
  const [emitState] = netInfo.addEventListener.mock.calls[0];

  [WIFI, WIFI, DISCONNECTED].forEach((state) => emitState(state));

  expect(listener.mock.calls).toEqual([['unmetered'], ['offline']]);
});
