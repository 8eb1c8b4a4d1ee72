import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { FamilyAnswerRead, TabletRead } from '@/apis/generated';
import { AppText } from '@/components/AppText';
import { DetailPage } from '@/components/DetailPage';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { UpgradeCard } from '@/components/UpgradePrompt';
import { getLocalDate } from '@/domain/time';
import { getVoiceModeWarning } from '@/domain/voice/voiceMode';
import { useTablet } from '@/hooks/tablets/useTablet';
import { useFamilyAnswers } from '@/hooks/voice/useFamilyAnswers';
import { currentMinuteAtom } from '@/stores/clock';

import { FamilyAnswerCard } from './FamilyAnswerCard';

const ADD_LABEL = 'Add an answer';

interface FamilyAnswerListProps {
  tablet: TabletRead;
  answers: FamilyAnswerRead[];
  onOpenForm: (answer?: FamilyAnswerRead) => void;
}

function FamilyAnswerList({ tablet, answers, onOpenForm }: FamilyAnswerListProps): ReactNode {
  const today = getLocalDate(useAtomValue(currentMinuteAtom), tablet.timezone);
  const voiceWarning = getVoiceModeWarning(tablet.device_status?.voice_mode);
  return (
    <>
      {voiceWarning && <Notice tone="unknown" message={voiceWarning} />}
      {answers.length === 0 ? (
        <EmptyState
          icon={MessageCircleQuestionMark}
          title="No answers yet"
          message={`Does ${tablet.recipient_name} often ask the same thing? Write the answer once, and Sunny will give it patiently every time.`}
          action={{ label: 'Add the first answer', onPress: () => onOpenForm() }}
        />
      ) : (
        <AppText color="muted">
          When {tablet.recipient_name} asks one of these, Sunny answers in your words.
        </AppText>
      )}
      {answers.map((answer) => (
        <FamilyAnswerCard
          key={answer.id}
          answer={answer}
          today={today}
          onPress={() => onOpenForm(answer)}
        />
      ))}
    </>
  );
}

export function FamilyAnswersScreen({ route }: StaticScreenProps<{ tabletId: string }>): ReactNode {
  const { tabletId } = route.params;
  const navigation = useNavigation();
  const tabletQuery = useTablet(tabletId);
  const answersQuery = useFamilyAnswers(tabletId);
  const isUnlocked = tabletQuery.data?.features.includes('companion');
  const openForm = (answer?: FamilyAnswerRead): void =>
    navigation.navigate('FamilyAnswerForm', { tabletId, answer });

  return (
    <DetailPage
      title="Family answers"
      tabletId={tabletId}
      action={isUnlocked ? { icon: Plus, label: ADD_LABEL, onPress: () => openForm() } : undefined}
    >
      <QueryState query={tabletQuery}>
        {(tablet) =>
          isUnlocked ? (
            <QueryState query={answersQuery}>
              {(answers) => (
                <>
                  <StaleDataNotice query={answersQuery} />
                  <FamilyAnswerList tablet={tablet} answers={answers} onOpenForm={openForm} />
                </>
              )}
            </QueryState>
          ) : (
            <UpgradeCard tabletId={tabletId} featureName="Sunny, the voice companion" />
          )
        }
      </QueryState>
    </DetailPage>
  );
}
