import { ApiRefusalError } from '@/common/errors';
import type { CallEndReason, CallIdentity, CallSide } from '@/domain/calls/callState';
import type { CallStatus } from '@/domain/calls/protocol';
import {
  AUTO_ANSWER_DELAY_MS,
  CONNECTION_TIMEOUT_MS,
  PHONE_DELIVERY_TIMEOUT_MS,
  RING_TIMEOUT_MS,
  SYNC_INTERVAL_MS,
  TABLET_DELIVERY_TIMEOUT_MS,
} from '@/domain/calls/timeouts';
import { ActiveCall } from '@/services/calls/ActiveCall';

import { createScriptedVideoCall } from '../../../dev/services/scriptedVideoCall';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const RINGING: CallStatus = {
  call_id: 'call-1',
  is_answered: false,
  end_reason: null,
  is_call_request_sent: false,
};
const ANSWERED: CallStatus = { ...RINGING, is_answered: true };
const TARGET = { tablet_id: 'tablet-1' };
const NETWORK_ERROR = new Error('the socket is disconnected');

function createCall(side: CallSide, direction: CallIdentity['direction']) {
  const videoCall = createScriptedVideoCall();
  const signaling = {
    startRing: jest.fn(async () => ({ ...RINGING, ice_servers: [] })),
    confirmRing: jest.fn(async () => RINGING),
    answerCall: jest.fn(async () => ANSWERED),
    relaySignal: jest.fn(async () => RINGING),
    syncCall: jest.fn(async () => RINGING),
    endCall: jest.fn(async (_callId: string, end_reason: CallEndReason): Promise<CallStatus> => {
      return { ...RINGING, end_reason, is_call_request_sent: side === 'tablet' };
    }),
  };
  const dependencies = { videoCall, signaling, getTime: Date.now, reportError: jest.fn() };
  const call = new ActiveCall(
    { id: 'call-1', tabletId: 'tablet-1', side, direction, peerName: 'Dana' },
    dependencies,
    jest.fn(),
  );
  if (direction === 'incoming') call.receiveRing([]);
  return { call, signaling, script: videoCall.script, session: videoCall.sessions[0]! };
}

async function createConnectedCall() {
  const context = createCall('tablet', 'incoming');
  await jest.advanceTimersByTimeAsync(AUTO_ANSWER_DELAY_MS);
  return context;
}

describe('a tablet that is called', () => {
  test('sends no media until the ring has lasted three seconds', async () => {
    const { call, session } = createCall('tablet', 'incoming');
    await jest.advanceTimersByTimeAsync(AUTO_ANSWER_DELAY_MS - 1);
    expect(session.hasSentMedia).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(call.state.phase).toBe('connected');
  });

  test('sends no media when declined while its answer is in flight', async () => {
    const { call, session } = createCall('tablet', 'incoming');
    const answer = call.answer();
    call.end('declined');
    await answer;
    expect(session.hasSentMedia).toBe(false);
  });

  test('sends no media when the caller hung up just before the answer', async () => {
    const { session, signaling } = createCall('tablet', 'incoming');
    signaling.answerCall.mockResolvedValue({ ...RINGING, end_reason: 'hung_up' });
    await jest.advanceTimersByTimeAsync(AUTO_ANSWER_DELAY_MS);
    expect(session).toMatchObject({ hasSentMedia: false, isClosed: true });
  });

  test('sends no media when the server cannot confirm the answer', async () => {
    const { session, signaling } = createCall('tablet', 'incoming');
    signaling.answerCall.mockRejectedValue(NETWORK_ERROR);
    await jest.advanceTimersByTimeAsync(AUTO_ANSWER_DELAY_MS);
    expect(session).toMatchObject({ hasSentMedia: false, isClosed: true });
  });

  test('fails a call that is answered and never carries media', async () => {
    const { call, script } = createCall('tablet', 'incoming');
    script.isConnectable = false;
    await jest.advanceTimersByTimeAsync(AUTO_ANSWER_DELAY_MS + CONNECTION_TIMEOUT_MS);
    expect(call.state).toMatchObject({ outcome: 'connection_failed', connectedAt: null });
  });
});

describe('a connected call', () => {
  test('ends after 20 seconds without media', async () => {
    const { call, session } = await createConnectedCall();
    session.listener.onFlowChange(false);
    await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS - 1);
    expect(call.state.phase).toBe('reconnecting');
    await jest.advanceTimersByTimeAsync(1);
    expect(call.state.outcome).toBe('connection_failed');
  });

  test('continues with its original start time when media resumes', async () => {
    const { call, session } = await createConnectedCall();
    const { connectedAt } = call.state;
    session.listener.onFlowChange(false);
    await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS / 2);
    session.listener.onFlowChange(true);
    await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS);
    expect(call.state).toMatchObject({ phase: 'connected', connectedAt });
  });

  test('continues while the server is unreachable', async () => {
    const { call, signaling } = await createConnectedCall();
    signaling.syncCall.mockRejectedValue(NETWORK_ERROR);
    await jest.advanceTimersByTimeAsync(100 * SYNC_INTERVAL_MS);
    expect(call.state.phase).toBe('connected');
  });

  test('learns of an end whose event was lost', async () => {
    const { call, signaling } = await createConnectedCall();
    signaling.syncCall.mockResolvedValue({ ...ANSWERED, end_reason: 'access_revoked' });
    await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);
    expect(call.state.outcome).toBe('access_revoked');
  });

  test('ends when the server no longer knows it', async () => {
    const { session, signaling } = await createConnectedCall();
    signaling.syncCall.mockRejectedValue(new ApiRefusalError({ code: 'not_found', detail: '' }));
    await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);
    expect(session.isClosed).toBe(true);
  });

  test('reports a hang-up again after reconnecting', async () => {
    const { call, signaling } = await createConnectedCall();
    signaling.endCall.mockRejectedValueOnce(NETWORK_ERROR);
    call.end('hung_up');
    await jest.advanceTimersByTimeAsync(0);
    call.syncWithServer();
    expect(signaling.endCall).toHaveBeenCalledTimes(2);
  });

  test('leaves no timer after it ends', async () => {
    const { call } = await createConnectedCall();
    call.end('hung_up');
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('an outgoing call', () => {
  test('does not ring the tablet without the microphone permission', async () => {
    const { call, script, signaling } = createCall('phone', 'outgoing');
    script.capture = { streamId: 'local', isMicrophoneOn: false, isCameraOn: true };
    await call.dial(TARGET);
    expect(call.state.outcome).toBe('capture_denied');
    expect(signaling.startRing).not.toHaveBeenCalled();
  });

  test('reports a hang-up made while its ring request was in flight', async () => {
    const { call, signaling } = createCall('tablet', 'outgoing');
    const dialing = call.dial(TARGET);
    call.end('hung_up');
    await dialing;
    expect(signaling.endCall.mock.calls).toEqual([['call-1', 'hung_up']]);
  });

  test.each([
    ['phone', TABLET_DELIVERY_TIMEOUT_MS],
    ['tablet', PHONE_DELIVERY_TIMEOUT_MS],
  ] as const)('from a %s is unreachable with no confirmation in %d ms', async (side, timeoutMs) => {
    const { call } = createCall(side, 'outgoing');
    await call.dial(TARGET);
    await jest.advanceTimersByTimeAsync(timeoutMs);
    expect(call.state.outcome).toBe('unreachable');
  });

  test('becomes a call request after ringing for 30 seconds', async () => {
    const { call } = createCall('tablet', 'outgoing');
    await call.dial(TARGET);
    call.handleDelivery();
    await jest.advanceTimersByTimeAsync(RING_TIMEOUT_MS);
    expect(call.state).toMatchObject({ outcome: 'no_answer', isCallRequestSent: true });
  });

  test('claims no call request that the server did not confirm', async () => {
    const { call, signaling } = createCall('tablet', 'outgoing');
    signaling.endCall.mockRejectedValue(NETWORK_ERROR);
    await call.dial(TARGET);
    await jest.advanceTimersByTimeAsync(PHONE_DELIVERY_TIMEOUT_MS);
    expect(call.state.isCallRequestSent).toBe(false);
  });
});

describe('a phone that is called', () => {
  test('never answers or opens its camera by itself', async () => {
    const { session } = createCall('phone', 'incoming');
    await jest.advanceTimersByTimeAsync(RING_TIMEOUT_MS);
    expect(session).toMatchObject({ hasOpenedCapture: false, hasSentMedia: false });
  });

  test('stops ringing without ending the call when another phone answers', () => {
    const { call, signaling } = createCall('phone', 'incoming');
    call.applyStatus(ANSWERED);
    expect(call.state.outcome).toBe('answered_elsewhere');
    expect(signaling.endCall).not.toHaveBeenCalled();
  });
});
