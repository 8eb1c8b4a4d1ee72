import { isSameOrigin } from '@/domain/meetings/origin';

const ALLOWED_URL = 'https://meet.example.com/room';

test('another path of the same origin is allowed', () => {
  expect(isSameOrigin('https://meet.example.com/other?x=1', ALLOWED_URL)).toBe(true);
});

test.each([
  'https://meet.example.com.example.org/room',
  'https://meet.example.com@example.org/room',
  'http://meet.example.com/room',
  'https://meet.example.com:8443/room',
  'tel:5550100',
  'not an address',
])('%s is refused', (url) => {
  expect(isSameOrigin(url, ALLOWED_URL)).toBe(false);
});
