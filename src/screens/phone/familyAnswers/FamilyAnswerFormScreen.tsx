import { DeleteButton } from '@/components/DeleteButton';
import { useShowToast } from '@/stores/toasts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';

import type { FamilyAnswerRead } from '@/apis/generated';
import { DetailPage } from '@/components/DetailPage';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { addDays, getDeviceTimezone, getLocalDate } from '@/domain/time';
import {
  familyAnswerFormSchema,
  MAX_ANSWER_LENGTH,
  MAX_QUESTION_LENGTH,
} from '@/domain/voice/familyAnswers';
import { useTablet } from '@/hooks/tablets/useTablet';
import { useServices } from '@/hooks/useServices';
import { useFamilyAnswerActions } from '@/hooks/voice/useFamilyAnswers';
import { currentMinuteAtom } from '@/stores/clock';

type FamilyAnswerFormProps = StaticScreenProps<{ tabletId: string; answer?: FamilyAnswerRead }>;

export function FamilyAnswerFormScreen({ route }: FamilyAnswerFormProps): ReactNode {
  const { tabletId, answer } = route.params;
  const navigation = useNavigation();
  const { createId } = useServices();
  const showToast = useShowToast();
  const [answerId] = useState(() => answer?.id ?? createId());
  const { saveAnswer, deleteAnswer } = useFamilyAnswerActions(tabletId, answerId);
  const timezone = useTablet(tabletId).data?.timezone ?? getDeviceTimezone();
  const today = getLocalDate(useAtomValue(currentMinuteAtom), timezone);

  const form = useAppForm({
    schema: familyAnswerFormSchema,
    defaultValues: {
      question: answer?.question ?? '',
      answer: answer?.answer ?? '',
      ends_on: answer?.ends_on ?? null,
    },
    onSubmit: async (values) => {
      await saveAnswer(values);
      showToast({ tone: 'success', message: 'Answer saved.' });
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  async function deleteAndClose(): Promise<void> {
    await deleteAnswer();
    form.reset();
    navigation.goBack();
  }

  return (
    <DetailPage
      title={answer ? 'Edit answer' : 'New answer'}
      tabletId={tabletId}
      footer={<SubmitButton form={form} label="Save answer" />}
    >
      <form.AppField name="question">
        {(field) => (
          <field.Text
            label="Question"
            placeholder="When is Dana coming?"
            hint="Keep it short. Sunny listens for its key words, in any order."
            characterLimit={MAX_QUESTION_LENGTH}
          />
        )}
      </form.AppField>
      <form.AppField name="answer">
        {(field) => (
          <field.Text
            label="What Sunny says"
            placeholder="Dana comes every Sunday at noon."
            hint="Use names instead of “I”, since Sunny does the talking."
            characterLimit={MAX_ANSWER_LENGTH}
            multiline
          />
        )}
      </form.AppField>
      <form.AppField name="ends_on">
        {(field) => (
          <field.OptionalDate
            label="Last day"
            addLabel="Add an end date"
            defaultDate={addDays(today, 7)}
            minDate={today}
          />
        )}
      </form.AppField>
      {answer && (
        <DeleteButton
          noun="answer"
          message="Sunny will stop giving it."
          onDelete={deleteAndClose}
        />
      )}
    </DetailPage>
  );
}
