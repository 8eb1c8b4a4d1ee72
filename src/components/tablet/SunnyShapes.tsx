import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { COLORS } from '@/config/tokens';

export type SunnyState = 'idle' | 'listening' | 'thinking' | 'speaking';

interface ShapeProps {
  state?: SunnyState;
}

const OUTLINE = {
  stroke: COLORS.ink,
  strokeWidth: 3.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);
const EYE_CENTERS = [-23, 23];

export function SunnyRays({ state }: ShapeProps): ReactElement {
  return (
    <G fill={state === 'listening' ? COLORS.green : COLORS.orange} {...OUTLINE}>
      {RAY_ANGLES.map((angle) => (
        <Rect
          key={angle}
          x={-8}
          y={-89}
          width={16}
          height={40}
          rx={8}
          transform={`rotate(${angle})`}
        />
      ))}
    </G>
  );
}

export function SunnyDisc(): ReactElement {
  return (
    <G>
      <Circle r={66} fill={COLORS.yellow} {...OUTLINE} />
      <Circle cx={-42} cy={15} r={8.5} fill={COLORS.orange} />
      <Circle cx={42} cy={15} r={8.5} fill={COLORS.orange} />
    </G>
  );
}

export function SunnyEyes({ state }: ShapeProps): ReactElement {
  const eyeHeight = state === 'listening' ? 19 : 14.5;
  const gaze = state === 'thinking' ? { x: 3.5, y: -7 } : { x: 0, y: 1 };
  return (
    <G>
      {EYE_CENTERS.map((x) => (
        <G key={x} transform={`translate(${x} -11)`}>
          <Ellipse rx={eyeHeight * 0.82} ry={eyeHeight} fill={COLORS.surface} {...OUTLINE} />
          <Circle cx={gaze.x} cy={gaze.y} r={7} fill={COLORS.ink} />
          <Circle cx={gaze.x + 2.5} cy={gaze.y - 2.5} r={2.2} fill={COLORS.surface} />
        </G>
      ))}
    </G>
  );
}

const CLOSED_MOUTH_PATHS = {
  idle: 'M-22 23Q0 47 22 23',
  listening: 'M-13 30Q0 41 13 30',
  thinking: 'M-11 33Q1 34 13 28',
};

export function SunnyMouth({ state = 'speaking' }: ShapeProps): ReactElement {
  if (state !== 'speaking') return <Path d={CLOSED_MOUTH_PATHS[state]} fill="none" {...OUTLINE} />;
  return (
    <G>
      <Path d="M-20 21Q0 26 20 21C18 53-18 53-20 21Z" fill={COLORS.ink} {...OUTLINE} />
      <Ellipse cy={39} rx={9} ry={4.5} fill={COLORS.pink} />
    </G>
  );
}
