import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { selectCurrentQuestion } from '@/domain/checkIn/session';
import { checkInProgressAtom } from '@/stores/checkIn';

import { CheckInThanks } from './CheckInThanks';
import { QuestionPrompt } from './QuestionPrompt';

export function CheckInScreen(): ReactElement | null {
  const progress = useAtomValue(checkInProgressAtom);
  if (!progress) return null;
  const question = selectCurrentQuestion(progress);
  if (!question) return <CheckInThanks />;
  return <QuestionPrompt key={question} progress={progress} question={question} />;
}
