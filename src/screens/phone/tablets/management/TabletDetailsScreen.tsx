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
    <>
      <TabletDetailsFields form={form} />
      <SubmitButton form={form} label="Save" />
    </>
  );
}

export function TabletDetailsScreen({
  route,
}: StaticScreenProps<{ tabletId: string }>): ReactElement {
  const tabletQuery = useTablet(route.params.tabletId);
  return (
    <DetailPage title="Tablet details">
      <QueryState query={tabletQuery}>
        {(tablet) => <TabletDetailsForm tablet={tablet} />}
      </QueryState>
    </DetailPage>
  );
}
