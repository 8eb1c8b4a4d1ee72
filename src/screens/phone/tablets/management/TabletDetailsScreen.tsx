import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { TabletRead } from '@/apis/generated';
import { DetailPage } from '@/components/DetailPage';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { QueryState } from '@/components/QueryState';
import { pickTabletDetails, tabletDetailsSchema } from '@/domain/tablets/schemas';
import { useTablet } from '@/hooks/tablets/useTablet';
import { useTabletActions } from '@/hooks/tablets/useTabletActions';
import { useShowToast } from '@/stores/toasts';

import { TabletDetailsFields } from '../setup/TabletDetailsFields';

const TITLE = 'Tablet details';

function TabletDetailsForm({ tablet }: { tablet: TabletRead }): ReactElement {
  const navigation = useNavigation();
  const { saveDetails } = useTabletActions();
  const showToast = useShowToast();
  const form = useAppForm({
    schema: tabletDetailsSchema,
    defaultValues: pickTabletDetails(tablet),
    onSubmit: async (details) => {
      await saveDetails(tablet.id, details);
      showToast({ tone: 'success', message: 'Saved.' });
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <DetailPage title={TITLE} footer={<SubmitButton form={form} label="Save" />}>
      <TabletDetailsFields form={form} />
    </DetailPage>
  );
}

export function TabletDetailsScreen({
  route,
}: StaticScreenProps<{ tabletId: string }>): ReactElement {
  const tabletQuery = useTablet(route.params.tabletId);
  if (tabletQuery.data) return <TabletDetailsForm tablet={tabletQuery.data} />;
  return (
    <DetailPage title={TITLE}>
      <QueryState query={tabletQuery}>{() => null}</QueryState>
    </DetailPage>
  );
}
