import type { MeetingRead } from '@/apis/generated';

export function buildMeeting(overrides: Partial<MeetingRead> = {}): MeetingRead {
  return {
    id: 'c1d2e3f4-5a6b-4c7d-8e9f-0a1b2c3d4e5f',
    title: 'Catch-up',
    starts_at: '2027-01-11T14:42:00Z',
    ends_at: '2027-01-11T15:42:00Z',
    duration_minutes: 60,
    meeting_id: '123',
    passcode: null,
    state: 'scheduled',
    revision: 1,
    join_url: 'https://meet.example.com/123',
    is_suspended: false,
    ...overrides,
  };
}
