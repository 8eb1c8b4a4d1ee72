import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { COLORS, type ColorName } from '@/config/tokens';

interface Expression {
  color: ColorName;
  mouth: string;
  isMouthOpen?: boolean;
  /** Replaces the two round eyes. */
  eyes?: string;
  brows?: string;
}

// Paths are in a 100 x 100 view box.
const SMILE = 'M31 62Q50 79 69 62';
const LEVEL_MOUTH = 'M34 66H66';
const SLIGHT_FROWN = 'M32 70Q50 60 68 70';
const DEEP_FROWN = 'M29 73Q50 50 71 73';
const WORRIED_BROWS = 'M25 30L40 24M75 30L60 24';

const MOOD_EXPRESSIONS: Expression[] = [
  { color: 'blue', mouth: DEEP_FROWN, brows: WORRIED_BROWS },
  { color: 'purple', mouth: SLIGHT_FROWN },
  { color: 'orange', mouth: LEVEL_MOUTH },
  { color: 'yellow', mouth: SMILE },
  {
    color: 'green',
    mouth: 'M28 58H72Q66 79 50 79T28 58Z',
    isMouthOpen: true,
    eyes: 'M26 42Q34 30 42 42M58 42Q66 30 74 42',
  },
];

const PAIN_EXPRESSIONS: Expression[] = [
  { color: 'green', mouth: SMILE },
  { color: 'blue', mouth: 'M34 65Q50 72 66 65' },
  { color: 'yellow', mouth: LEVEL_MOUTH },
  { color: 'purple', mouth: SLIGHT_FROWN },
  { color: 'orange', mouth: DEEP_FROWN, brows: WORRIED_BROWS },
  {
    color: 'pink',
    mouth: 'M30 76Q34 57 50 57T70 76Z',
    isMouthOpen: true,
    eyes: 'M27 33L41 40L27 46M73 33L59 40L73 46',
  },
];

interface FaceProps {
  scale: 'mood' | 'pain';
  /** 1 to 5 for mood, 0 to 10 for pain. */
  score: number;
  size: number;
  color?: ColorName;
}

export function Face({ scale, score, size, color }: FaceProps): ReactElement | null {
  const expression =
    scale === 'mood' ? MOOD_EXPRESSIONS[score - 1] : PAIN_EXPRESSIONS[Math.ceil(score / 2)];
  if (!expression) return null;
  const { mouth, isMouthOpen, eyes, brows } = expression;
  // Small faces need a relatively thicker line to stay legible.
  const strokeWidth = Math.max(4, 140 / size);

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        fill="none"
        stroke={COLORS.ink}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={50} cy={50} r={49 - strokeWidth / 2} fill={COLORS[color ?? expression.color]} />
        {eyes ? (
          <Path d={eyes} />
        ) : (
          [35, 65].map((x) => <Circle key={x} cx={x} cy={41} r={3.5} fill={COLORS.ink} />)
        )}
        {brows ? <Path d={brows} /> : null}
        <Path d={mouth} fill={isMouthOpen ? COLORS.surface : 'none'} />
      </Svg>
    </View>
  );
}
