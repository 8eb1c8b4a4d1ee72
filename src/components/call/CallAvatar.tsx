import { MotiView } from 'moti';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { COLORS } from '@/config/tokens';

import { Avatar, getAvatarColor } from '../Avatar';

const PULSE_SCALE = 1.35;
const PULSE_DURATION_MS = 1300;

interface CallAvatarProps {
  name: string;
  size: number;
  isPulsing: boolean;
}

export function CallAvatar({ name, size, isPulsing }: CallAvatarProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={{ margin: (size * (PULSE_SCALE - 1)) / 2 }}>
      {isPulsing && !isMotionReduced && (
        <MotiView
          from={{ scale: 1, opacity: 1 }}
          animate={{ scale: PULSE_SCALE, opacity: 0 }}
          transition={{
            type: 'timing',
            duration: PULSE_DURATION_MS,
            loop: true,
            repeatReverse: false,
          }}
          style={{
            position: 'absolute',
            width: size,
            height: size,
            borderRadius: size * 0.32,
            backgroundColor: COLORS[getAvatarColor(name)],
          }}
        />
      )}
      <Avatar name={name} size={size} />
    </View>
  );
}
