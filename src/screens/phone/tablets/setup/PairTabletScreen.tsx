import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { DetailPage } from '@/components/DetailPage';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { Notice } from '@/components/Notice';
import { StrongText } from '@/components/StrongText';
import {
  formatPairingCode,
  pairingCodeSchema,
  pairingFormSchema,
  type TabletDetails,
} from '@/domain/tablets/schemas';
import { useTabletActions } from '@/hooks/tablets/useTabletActions';
import { useShowToast } from '@/stores/toasts';

import { QrScanCard } from './QrScanCard';

type PairTabletProps = StaticScreenProps<{ details: TabletDetails; replacedTabletId?: string }>;

export function PairTabletScreen({ route }: PairTabletProps): ReactElement {
  const { details, replacedTabletId } = route.params;
  const navigation = useNavigation();
  const { pairTablet } = useTabletActions();
  const showToast = useShowToast();
  const lastScannedText = useRef<string | null>(null);

  const form = useAppForm({
    schema: pairingFormSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      const tabletId = await pairTablet({ ...details, code, tablet_id: replacedTabletId });
      showToast({ tone: 'success', message: `${details.recipient_name}'s tablet is connected.` });
      const tabletHome = { screen: 'TabletHome', params: { tabletId }, pop: true };
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Tablets', params: tabletHome }));
    },
  });

  function submitScannedText(text: string): void {
    // The camera reports the same code on every frame.
    if (text === lastScannedText.current || form.state.isSubmitting) return;
    lastScannedText.current = text;
    const code = pairingCodeSchema.safeParse(text).data;
    if (!code) return showToast({ tone: 'error', message: "That isn't a Kinlight code." });
    form.setFieldValue('code', formatPairingCode(code));
    void form.handleSubmit();
  }

  return (
    <DetailPage title="Scan the code" footer={<SubmitButton form={form} label="Connect" />}>
      <AppText>
        {`Open Kinlight on ${details.recipient_name}'s tablet and tap `}
        <StrongText>Set up this tablet</StrongText>.
      </AppText>
      {replacedTabletId && (
        <Notice message="Everything moves to the new tablet. The previous one is unlinked and erased." />
      )}
      <QrScanCard onScan={submitScannedText} />
      <form.AppField name="code">
        {(field) => (
          <field.Text
            label="Or type the code"
            placeholder="XXXX-XXXX"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
    </DetailPage>
  );
}
