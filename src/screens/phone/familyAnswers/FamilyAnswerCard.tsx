import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FamilyAnswerRead } from '@/apis/generated';
import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { StatusPill } from '@/components/StatusPill';
import { SunnyFace } from '@/components/tablet/SunnyFace';
import { formatLocalDate } from '@/domain/time';
import { isAnswerExpired } from '@/domain/voice/familyAnswers';

interface FamilyAnswerCardProps {
  answer: FamilyAnswerRead;
  today: string;
  onPress: () => void;
}

export function FamilyAnswerCard({ answer, today, onPress }: FamilyAnswerCardProps): ReactElement {
  const isExpired = isAnswerExpired(answer, today);
  return (
    <PressableCard
      accessibilityLabel={`${answer.question} ${answer.answer}`}
      className="gap-3"
      onPress={onPress}
    >
      <AppText variant="cardTitle">{answer.question}</AppText>
      <View className="flex-row gap-2 rounded-control bg-purpleTint p-3">
        <SunnyFace size={40} />
        <AppText className="flex-1 self-center">{answer.answer}</AppText>
      </View>
      {answer.ends_on && (
        <View className="flex-row">
          <StatusPill
            tone={isExpired ? 'neutral' : 'upcoming'}
            label={`${isExpired ? 'Ended' : 'Until'} ${formatLocalDate(answer.ends_on)}`}
          />
        </View>
      )}
    </PressableCard>
  );
}
