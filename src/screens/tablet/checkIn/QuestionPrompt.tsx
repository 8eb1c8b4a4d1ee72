import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/mergeClassNames';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { QUESTION_PROMPTS, type CheckInQuestion } from '@/domain/checkIn/questions';
import type { CheckInProgress } from '@/domain/checkIn/session';
import { useCheckInQuestion } from '@/hooks/checkIns/useCheckInQuestion';
import { useTapGuard } from '@/hooks/useTapGuard';

import { AnswerGrid } from './AnswerGrid';
import { ANSWER_OPTIONS } from './answerOptions';
import { RecipientPage } from '../RecipientPage';
import { VoiceHint } from '@/components/tablet/VoiceHint';

interface QuestionPromptProps {
  progress: CheckInProgress;
  question: CheckInQuestion;
}

function ProgressHeader({ progress: { questions }, question }: QuestionPromptProps): ReactElement {
  const { scale } = useTabletScale();
  const currentIndex = questions.indexOf(question);
  return (
    <View className="flex-1 flex-row flex-wrap items-center" style={{ gap: scale(16) }}>
      <View aria-hidden className="flex-row" style={{ gap: scale(8) }}>
        {questions.map((name, index) => (
          <View
            key={name}
            className={mergeClassNames(
              'rounded-full border-[3px] border-ink',
              index <= currentIndex ? 'bg-ink' : 'bg-surface',
            )}
            style={{ width: scale(56), height: scale(20) }}
          />
        ))}
      </View>
      <TabletText size={30}>
        Question {currentIndex + 1} of {questions.length}
      </TabletText>
    </View>
  );
}

export function QuestionPrompt({ progress, question }: QuestionPromptProps): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const { saveAnswer, snoozeCheckIn, isVoiceAvailable } = useCheckInQuestion(progress, question);
  const isTapAllowed = useTapGuard(question);
  const tapHint = question === 'mood' || question === 'pain' ? 'Tap a face' : 'Tap your answer';

  return (
    <RecipientPage header={<ProgressHeader progress={progress} question={question} />}>
      <FittedText role="heading" variant="headline" isCentered maxLines={isPortrait ? 3 : 1}>
        {QUESTION_PROMPTS[question]}
      </FittedText>
      <AnswerGrid
        options={ANSWER_OPTIONS[question]}
        isDisabled={!isTapAllowed}
        onAnswer={(answer) => void saveAnswer(answer)}
      />
      <View className="flex-row items-center" style={{ gap: scale(20) }}>
        <View className="flex-1">
          {isVoiceAvailable ? (
            <VoiceHint tapHint={tapHint} />
          ) : (
            <TabletText size={30}>{tapHint}</TabletText>
          )}
        </View>
        {snoozeCheckIn && (
          <TabletButton
            label="Later"
            icon={Clock}
            isDisabled={!isTapAllowed}
            onPress={() => void snoozeCheckIn()}
          />
        )}
        <TabletButton
          label="Not sure"
          isDisabled={!isTapAllowed}
          onPress={() => void saveAnswer({ [question]: null })}
        />
      </View>
    </RecipientPage>
  );
}
