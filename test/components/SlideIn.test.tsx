import { render, screen } from '@testing-library/react-native';
import { MotiView } from 'moti';
import { useReducedMotion } from 'react-native-reanimated';

import { SlideIn } from '@/components/SlideIn';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

test.each([
  [false, 80],
  [true, 0],
])('with reduced motion %s the content starts %d points away', (isMotionReduced, translateY) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

  render(<SlideIn offsetY={80}>{null}</SlideIn>);

  expect(screen.UNSAFE_getByType(MotiView).props.from).toEqual({ translateY });
});
