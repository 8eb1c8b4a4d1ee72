import { useNavigation } from '@react-navigation/native';
import Tablet from 'lucide-react-native/icons/tablet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppText, MAX_TITLE_FONT_SCALE } from '@/components/AppText';
import { DetailPage } from '@/components/DetailPage';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Notice } from '@/components/Notice';
import { tabletDetailsSchema } from '@/domain/tablets/schemas';
import { getDeviceTimezone } from '@/domain/time';

import { TabletDetailsFields } from './TabletDetailsFields';

export function TabletSetupScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useAppForm({
    schema: tabletDetailsSchema,
    defaultValues: { recipient_name: '', timezone: getDeviceTimezone(), weather_city: '' },
    onSubmit: (details) => navigation.navigate('PairTablet', { details }),
  });
  useDiscardGuard(form);

  const footer = (
    <>
      <AppText variant="label" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        Where will they use Kinlight?
      </AppText>
      <SubmitButton form={form} label="On a tablet" icon={Tablet} />
    </>
  );

  return (
    <DetailPage title="Add a tablet" footer={footer}>
      <AppText role="heading" variant="heading">
        Who is it for?
      </AppText>
      <TabletDetailsFields form={form} />
      <Notice
        tone="unknown"
        icon={TriangleAlert}
        message="Kinlight does not call emergency services or detect falls. Its Help button alerts you and the other caregivers."
      />
    </DetailPage>
  );
}
