import { monitorMediaFlow } from '@/services/calls/monitorMediaFlow';

import { FakePeerConnection } from './fakePeerConnection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startMonitor() {
  const connection = new FakePeerConnection();
  const changes: boolean[] = [];
  const stopMonitor = monitorMediaFlow(connection, (isFlowing) => changes.push(isFlowing));
  async function reportBytes(mediaBytes: number, transportBytes: number, durationMs = 1000) {
    connection.stats = [
      { type: 'inbound-rtp', bytesReceived: mediaBytes },
      { type: 'transport', bytesReceived: transportBytes },
    ];
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  return { changes, reportBytes, stopMonitor };
}

test('a connection that carries only its handshake is not flowing', async () => {
  const { changes, reportBytes } = startMonitor();
  await reportBytes(0, 2000, 5000);
  expect(changes).toEqual([]);
});

test('reports the start, a stall and the recovery', async () => {
  const { changes, reportBytes } = startMonitor();
  await reportBytes(500, 2500, 5000);
  await reportBytes(900, 3000);
  expect(changes).toEqual([true, false, true]);
});

test('control packets from a muted party without video keep the call flowing', async () => {
  const { changes, reportBytes } = startMonitor();
  for (let second = 0; second < 10; second += 1) await reportBytes(500, 2500 + second * 80);
  expect(changes).toEqual([true]);
});

test('leaves no timer after it is stopped', async () => {
  const { reportBytes, stopMonitor } = startMonitor();
  stopMonitor();
  await reportBytes(500, 2500);
  expect(jest.getTimerCount()).toBe(0);
});
