import { MotiView } from 'moti';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { SunnyDisc, SunnyEyes, SunnyMouth, SunnyRays, type SunnyState } from './SunnyShapes';

const BLINK_INTERVAL_MS = 3800;

interface MotionProps {
  children: ReactNode;
  isActive: boolean;
  to: { scale?: number; scaleY?: number; rotate?: string };
  durationMs: number;
}

/** Moves its layer back and forth between rest and `to`. */
function Oscillation({ children, isActive, to, durationMs }: MotionProps): ReactNode {
  if (!isActive) return children;
  return (
    <MotiView
      style={StyleSheet.absoluteFill}
      from={{ scale: 1, scaleY: 1, rotate: '0deg' }}
      animate={{ scale: 1, scaleY: 1, rotate: '0deg', ...to }}
      transition={{ type: 'timing', duration: durationMs, loop: true }}
    >
      {children}
    </MotiView>
  );
}

function Blink({ children, isActive }: Pick<MotionProps, 'children' | 'isActive'>): ReactElement {
  const openness = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scaleY: openness.get() }] }));

  useEffect(() => {
    openness.set(1);
    if (!isActive) return;
    const blink = withSequence(withTiming(0.1, { duration: 90 }), withTiming(1, { duration: 130 }));
    openness.set(withRepeat(withDelay(BLINK_INTERVAL_MS, blink), -1));
    return () => cancelAnimation(openness);
  }, [isActive, openness]);

  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

/** The drawing is centered on the origin, so that each layer scales about the face's center. */
function Layer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="-100 -100 200 200">
      {children}
    </Svg>
  );
}

interface SunnyFaceProps {
  size: number;
  /** Without a state, the face is still. */
  state?: SunnyState;
}

export function SunnyFace({ size, state }: SunnyFaceProps): ReactElement {
  const motion = useReducedMotion() ? undefined : state;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Oscillation isActive={motion === 'idle'} to={{ scale: 1.04 }} durationMs={2400}>
        <Oscillation isActive={motion === 'listening'} to={{ scale: 1.09 }} durationMs={550}>
          <Oscillation isActive={motion === 'thinking'} to={{ rotate: '15deg' }} durationMs={900}>
            <Layer>
              <SunnyRays state={state} />
            </Layer>
          </Oscillation>
        </Oscillation>
        <Layer>
          <SunnyDisc />
        </Layer>
        <Blink isActive={motion === 'idle' || motion === 'speaking'}>
          <Layer>
            <SunnyEyes state={state} />
          </Layer>
        </Blink>
        <Oscillation isActive={motion === 'speaking'} to={{ scaleY: 0.68 }} durationMs={190}>
          <Layer>
            <SunnyMouth state={state} />
          </Layer>
        </Oscillation>
      </Oscillation>
    </View>
  );
}
