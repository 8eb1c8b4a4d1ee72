import type { ReactElement } from 'react';

import { PASTEL_COLORS, type ColorName } from '@/config/tokens';

import { AppText } from './AppText';
import { OutlinedSquare } from './IconBox';

interface AvatarProps {
  name: string;
  /** Defaults to a pastel derived from `name`, so a person has one color on every screen. */
  color?: ColorName;
  size?: number;
}

export function getAvatarColor(name: string): ColorName {
  const hash = [...name].reduce(
    (value, character) => (value * 31 + character.charCodeAt(0)) % 1009,
    0,
  );
  return PASTEL_COLORS[hash % PASTEL_COLORS.length] ?? 'purple';
}

export function Avatar({ name, color, size = 52 }: AvatarProps): ReactElement {
  const [initial = '?'] = name.trim();
  return (
    <OutlinedSquare color={color ?? getAvatarColor(name)} size={size}>
      <AppText
        variant="cardTitle"
        allowFontScaling={false}
        style={{ fontSize: Math.max(14, size * 0.42), lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </OutlinedSquare>
  );
}
