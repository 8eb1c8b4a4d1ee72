import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FamilyAnswerRead, FamilyAnswerUpdate } from '@/apis/generated';
import { listFamilyAnswersOptions } from '@/apis/generated/@tanstack/react-query.gen';
import { deleteFamilyAnswer, saveFamilyAnswer } from '@/apis/generated/sdk.gen';
import { getErrorCode } from '@/common/errors';

import { useInvalidateResources } from '../useInvalidateResources';

interface FamilyAnswerActions {
  saveAnswer(body: FamilyAnswerUpdate): Promise<void>;
  deleteAnswer(): Promise<void>;
}

export function useFamilyAnswers(tabletId: string): UseQueryResult<FamilyAnswerRead[], unknown> {
  return useQuery(listFamilyAnswersOptions({ path: { tablet_id: tabletId } }));
}

export function useFamilyAnswerActions(tabletId: string, answerId: string): FamilyAnswerActions {
  const invalidateResources = useInvalidateResources();
  const options = { path: { tablet_id: tabletId, answer_id: answerId }, throwOnError: true };
  return {
    async saveAnswer(body) {
      await saveFamilyAnswer({ ...options, body });
      await invalidateResources('companion');
    },
    async deleteAnswer() {
      await deleteFamilyAnswer(options).catch((error: unknown) => {
        // A retry, or another caregiver, has already deleted it.
        if (getErrorCode(error) !== 'not_found') throw error;
      });
      await invalidateResources('companion');
    },
  };
}
