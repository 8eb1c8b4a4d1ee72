import type { PeerSignal } from '@/domain/calls/signals';
import { Negotiator, OFFER_RETRY_INTERVAL_MS } from '@/services/calls/Negotiator';

import { FakePeerConnection } from './fakePeerConnection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createNegotiator() {
  const connection = new FakePeerConnection();
  const listener = { onSignal: jest.fn(), onNegotiated: jest.fn(), onError: jest.fn() };
  const negotiator = new Negotiator(connection, listener);
  async function receiveSignals(...signals: PeerSignal[]) {
    signals.forEach((signal) => negotiator.receiveSignal(signal));
    await jest.advanceTimersByTimeAsync(0);
  }
  return { connection, listener, negotiator, receiveSignals };
}

function createCandidate(candidate: string, revision = 1): PeerSignal {
  return { type: 'candidate', revision, candidate, sdp_mid: '0', sdp_m_line_index: 0 };
}

const FIRST_OFFER: PeerSignal = { type: 'offer', revision: 1, sdp: 'offer 1' };
const SECOND_OFFER: PeerSignal = { type: 'offer', revision: 2, sdp: 'offer 2' };
const FIRST_ANSWER: PeerSignal = { type: 'answer', revision: 1, sdp: 'answer 1' };

test('answers an offer with both transceivers set to send and receive', async () => {
  const { listener, receiveSignals } = createNegotiator();
  await receiveSignals(FIRST_OFFER);
  expect(listener.onSignal).toHaveBeenCalledWith({
    type: 'answer',
    revision: 1,
    sdp: 'sendrecv,sendrecv',
  });
});

test('queues a candidate that arrives before its offer', async () => {
  const { connection, receiveSignals } = createNegotiator();
  await receiveSignals(createCandidate('early'), FIRST_OFFER);
  expect(connection.addedCandidates).toEqual(['early']);
});

test('holds a candidate of an ICE restart until that offer arrives', async () => {
  const { connection, receiveSignals } = createNegotiator();
  await receiveSignals(FIRST_OFFER, createCandidate('restarted', 2));
  expect(connection.addedCandidates).toEqual([]);
  await receiveSignals(SECOND_OFFER);
  expect(connection.addedCandidates).toEqual(['restarted']);
});

test('skips a malformed candidate and applies the next', async () => {
  const { connection, listener, receiveSignals } = createNegotiator();
  await receiveSignals(FIRST_OFFER, createCandidate('malformed'), createCandidate('valid'));
  expect(connection.addedCandidates).toEqual(['valid']);
  expect(listener.onError).not.toHaveBeenCalled();
});

test('ignores an offer that arrives after a newer one', async () => {
  const { connection, receiveSignals } = createNegotiator();
  await receiveSignals(SECOND_OFFER, FIRST_OFFER);
  expect(connection.remoteSdp).toBe('offer 2');
});

test('ignores the answer to a replaced offer', async () => {
  const { connection, negotiator, receiveSignals } = createNegotiator();
  negotiator.startOffering();
  negotiator.restartIce();
  await receiveSignals(FIRST_ANSWER);
  expect(connection.remoteSdp).toBeNull();
});

test('ignores a repeated answer', async () => {
  const { listener, negotiator, receiveSignals } = createNegotiator();
  negotiator.startOffering();
  await receiveSignals(FIRST_ANSWER, FIRST_ANSWER);
  expect(listener.onError).not.toHaveBeenCalled();
});

test.each([
  ['connected', 'first offer'],
  ['connecting', 'first offer'],
  ['disconnected', 'restart offer'],
  ['failed', 'restart offer'],
])('in state %s the last offer is the %s', async (connectionState, expectedSdp) => {
  const { connection, listener, negotiator, receiveSignals } = createNegotiator();
  negotiator.startOffering();
  await receiveSignals(FIRST_ANSWER);
  connection.connectionState = connectionState;
  await jest.advanceTimersByTimeAsync(OFFER_RETRY_INTERVAL_MS);
  expect(listener.onSignal).toHaveBeenLastCalledWith(expect.objectContaining({ sdp: expectedSdp }));
});

test('offers again when no answer arrives', async () => {
  const { listener, negotiator } = createNegotiator();
  negotiator.startOffering();
  await jest.advanceTimersByTimeAsync(OFFER_RETRY_INTERVAL_MS);
  expect(listener.onSignal).toHaveBeenLastCalledWith(expect.objectContaining({ revision: 2 }));
});

test('never offers on the answering side', async () => {
  const { listener, negotiator } = createNegotiator();
  negotiator.restartIce();
  await jest.advanceTimersByTimeAsync(OFFER_RETRY_INTERVAL_MS);
  expect(listener.onSignal).not.toHaveBeenCalled();
});

test('does not relay the end-of-candidates event', () => {
  const { connection, listener } = createNegotiator();
  connection.emitCandidate({ candidate: null });
  expect(listener.onSignal).not.toHaveBeenCalled();
});
