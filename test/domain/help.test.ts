import {
  applyHelpReply,
  cancelHelpRequest,
  getHelpMessage,
  type HelpRequest,
  selectHelpPhase,
  selectReportableHelpRequests,
  startHelpRequest,
} from '@/domain/help';
import { MINUTE_MS } from '@/domain/time';

const REQUEST: HelpRequest = {
  id: 'first',
  requestedAt: 5000,
  expandedAt: 5000,
  endedAt: null,
  acknowledgement: null,
};
const ACKNOWLEDGED = { ...REQUEST, acknowledgement: { name: 'Dana', receivedAt: 9000 } };

describe('Help phases', () => {
  it.each([
    [4999, 'countdown'],
    [5000, 'screen'],
    [64_999, 'screen'],
    [65_000, 'banner'],
    [600 * MINUTE_MS, 'banner'],
  ])('%d ms after the press is %s', (now, expectedPhase) => {
    expect(selectHelpPhase(startHelpRequest([], 'first', 0), now)).toBe(expectedPhase);
  });

  it('ends 30 minutes after an acknowledgement', () => {
    expect(selectHelpPhase([ACKNOWLEDGED], 9000 + 30 * MINUTE_MS)).toBe('idle');
  });
});

describe('pressing Help again', () => {
  it('expands the running request without raising another', () => {
    const requests = startHelpRequest([REQUEST], 'second', 2 * MINUTE_MS);

    expect(requests).toEqual([{ ...REQUEST, expandedAt: 2 * MINUTE_MS }]);
  });

  it('raises a new request after an acknowledgement', () => {
    expect(startHelpRequest([ACKNOWLEDGED], 'second', MINUTE_MS).at(-1)?.id).toBe('second');
  });

  it('raises a new request once the alert has stopped repeating', () => {
    expect(startHelpRequest([REQUEST], 'second', 31 * MINUTE_MS).at(-1)?.id).toBe('second');
  });

  it('keeps an ended request that the server has not received', () => {
    const ended = { ...REQUEST, endedAt: 8000 };

    expect(startHelpRequest([ended], 'second', 9000)).toContainEqual(ended);
  });
});

describe('reporting', () => {
  it('reports nothing during the countdown', () => {
    expect(selectReportableHelpRequests([REQUEST], 4999)).toEqual([]);
  });

  it('reports a request at once when the clock is set back during its countdown', () => {
    expect(selectReportableHelpRequests([REQUEST], -60 * MINUTE_MS)).toEqual([REQUEST]);
  });

  it('discards a request cancelled during the countdown', () => {
    expect(cancelHelpRequest([REQUEST], 4999)).toEqual([]);
  });

  it('reports the end of a request cancelled after the countdown', () => {
    const requests = cancelHelpRequest([REQUEST], 5001);

    expect(selectReportableHelpRequests(requests, 5001)).toEqual([{ ...REQUEST, endedAt: 5001 }]);
  });

  it('keeps an end that happened while the start was being reported', () => {
    const requests = [{ ...REQUEST, endedAt: 6000 }];

    expect(applyHelpReply(requests, REQUEST, null, 7000)).toEqual(requests);
  });

  it('removes a request once the server has its end', () => {
    const ended = { ...REQUEST, endedAt: 6000 };

    expect(applyHelpReply([ended], ended, null, 7000)).toEqual([]);
  });
});

describe('getHelpMessage', () => {
  const context = { isServerReachable: true, emergencyNumber: '112', now: 6000 };

  it('does not claim that anyone knows before an acknowledgement', () => {
    expect(getHelpMessage(REQUEST, context).headline).toBe('Trying to reach your family');
  });

  it('names the emergency number when the server is unreachable', () => {
    expect(getHelpMessage(REQUEST, { ...context, isServerReachable: false })).toMatchObject({
      headline: "I can't reach anyone",
      advice: 'Call 112 from a phone.',
    });
  });

  it('keeps an acknowledgement when the connection drops', () => {
    const message = getHelpMessage(ACKNOWLEDGED, { ...context, isServerReachable: false });

    expect(message.headline).toBe('Dana has seen this');
  });

  it('stops saying that it is trying once the alert has stopped repeating', () => {
    const message = getHelpMessage(REQUEST, { ...context, now: 31 * MINUTE_MS });

    expect(message.headline).toBe('Nobody has answered yet');
  });
});
