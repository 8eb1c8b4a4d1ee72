import { MotiView } from 'moti';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

interface SlideInProps {
  /** Initial vertical offset; negative values enter from above. */
  offsetY: number;
  children: ReactNode;
}

export function SlideIn({ offsetY, children }: SlideInProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <MotiView
      from={{ translateY: isMotionReduced ? 0 : offsetY }}
      animate={{ translateY: 0 }}
      transition={{ type: 'timing', duration: 180 }}
      style={{ flexShrink: 1, width: '100%', maxWidth: 672, alignSelf: 'center' }}
    >
      {children}
    </MotiView>
  );
}
