import { CardGrid } from '@/components/CardGrid';
import Activity from 'lucide-react-native/icons/activity';
import Footprints from 'lucide-react-native/icons/footprints';
import Minus from 'lucide-react-native/icons/minus';
import Pill from 'lucide-react-native/icons/pill';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CheckInRead } from '@/apis/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Face } from '@/components/checkIn/Face';
import { IconBox } from '@/components/IconBox';
import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import type { ColorName } from '@/config/tokens';
import { formatAnswer } from '@/domain/checkIn/answerLabels';
import { CONCERNING_PAIN_SCORE } from '@/domain/checkIn/questions';
import { formatTime, getTimezoneLabel } from '@/domain/time';

const ANSWER_ROWS = [
  { question: 'medication', label: 'Medication', icon: Pill, iconColor: 'green' },
  { question: 'meals', label: 'Meals', icon: Utensils, iconColor: 'orange' },
  { question: 'activity', label: 'Activity', icon: Footprints, iconColor: 'blue' },
] as const;

interface ScoreCardProps {
  label: string;
  value: string;
  color: ColorName;
  picture: ReactElement;
}

function ScoreCard({ label, value, color, picture }: ScoreCardProps): ReactElement {
  return (
    <Card
      accessible
      role="summary"
      aria-label={`${label}: ${value}`}
      color={color}
      className="grow flex-row items-center gap-2 p-3"
    >
      {picture}
      <View className="flex-1">
        <AppText>{label}</AppText>
        <AppText variant="cardTitle" className="text-lg leading-[22px]">
          {value}
        </AppText>
      </View>
    </Card>
  );
}

interface CheckInDayProps {
  checkIn: CheckInRead;
  timezone: string;
}

export function CheckInDay({ checkIn, timezone }: CheckInDayProps): ReactElement {
  const { mood, pain, answered_at } = checkIn;
  const moodPicture =
    mood === null ? (
      <IconBox icon={Minus} size={40} />
    ) : (
      <Face scale="mood" score={mood} size={40} color="surface" />
    );

  return (
    <>
      <CardGrid>
        <ScoreCard
          label="Mood"
          value={formatAnswer(checkIn, 'mood')}
          color="yellow"
          picture={moodPicture}
        />
        <ScoreCard
          label="Pain"
          value={formatAnswer(checkIn, 'pain')}
          color={pain !== null && pain >= CONCERNING_PAIN_SCORE ? 'orange' : 'purple'}
          picture={<IconBox icon={Activity} size={40} />}
        />
      </CardGrid>
      <SettingsCard>
        {ANSWER_ROWS.map(({ question, ...rowProps }) => (
          <SettingsRow
            key={question}
            {...rowProps}
            value={formatAnswer(checkIn, question)}
            valueTone={
              question === 'medication' && checkIn.meds_taken === false ? 'missed' : undefined
            }
          />
        ))}
      </SettingsCard>
      <AppText variant="caption" color="muted" className="-my-1.5 text-center">
        Answered at {formatTime(answered_at, timezone)} {getTimezoneLabel(answered_at, timezone)}
      </AppText>
    </>
  );
}
