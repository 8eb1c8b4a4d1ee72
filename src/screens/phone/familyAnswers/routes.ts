import { FamilyAnswerFormScreen } from './FamilyAnswerFormScreen';
import { FamilyAnswersScreen } from './FamilyAnswersScreen';

export const familyAnswerRoutes = {
  tabbed: { FamilyAnswers: FamilyAnswersScreen },
  fullScreen: { FamilyAnswerForm: FamilyAnswerFormScreen },
};
