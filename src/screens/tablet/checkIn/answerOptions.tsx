import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Palette from 'lucide-react-native/icons/palette';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Face } from '@/components/checkIn/Face';
import { IconBox, OutlinedSquare } from '@/components/IconBox';
import { TabletText } from '@/components/tablet/TabletText';
import type { ColorName } from '@/config/tokens';
import { getMoodLabel, getPainLabel } from '@/domain/checkIn/answerLabels';
import {
  ACTIVITIES,
  MEAL_COUNTS,
  MOOD_SCORES,
  PAIN_SCORES,
  type Activity,
  type CheckInAnswers,
  type CheckInQuestion,
} from '@/domain/checkIn/questions';

export interface AnswerOption {
  label: string;
  answer: CheckInAnswers;
  renderPicture: (size: number) => ReactElement;
}

const MEAL_LABELS = ['None', 'One', 'Two', 'Three', 'Four', 'Five'] as const;

const ACTIVITY_PICTURES: Record<Activity, { icon: LucideIcon; color: ColorName }> = {
  'A walk': { icon: Footprints, color: 'green' },
  Exercise: { icon: Dumbbell, color: 'orange' },
  'A visit': { icon: Users, color: 'yellow' },
  'A hobby': { icon: Palette, color: 'purple' },
  Resting: { icon: Armchair, color: 'blue' },
};

export const ANSWER_OPTIONS: Record<CheckInQuestion, AnswerOption[]> = {
  medication: [
    {
      label: 'Yes',
      answer: { medication: true },
      renderPicture: (size) => <IconBox icon={Check} color="green" size={size} />,
    },
    {
      label: 'No',
      answer: { medication: false },
      renderPicture: (size) => <IconBox icon={X} color="orange" size={size} />,
    },
  ],
  meals: MEAL_COUNTS.map((meals) => ({
    label: MEAL_LABELS[meals],
    answer: { meals },
    renderPicture: (size) => (
      <OutlinedSquare color="orange" size={size}>
        <TabletText
          isBold
          hasTabularFigures
          style={{ fontSize: size * 0.56, lineHeight: size * 0.7 }}
        >
          {meals}
        </TabletText>
      </OutlinedSquare>
    ),
  })),
  mood: MOOD_SCORES.map((mood) => ({
    label: getMoodLabel(mood),
    answer: { mood },
    renderPicture: (size) => <Face scale="mood" score={mood} size={size} />,
  })),
  pain: PAIN_SCORES.map((pain) => ({
    label: getPainLabel(pain),
    answer: { pain },
    renderPicture: (size) => <Face scale="pain" score={pain} size={size} />,
  })),
  activity: ACTIVITIES.map((activity) => ({
    label: activity,
    answer: { activity },
    renderPicture: (size) => <IconBox {...ACTIVITY_PICTURES[activity]} size={size} />,
  })),
};
