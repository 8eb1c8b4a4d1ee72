import { useNavigation } from '@react-navigation/native';
import Tablet from 'lucide-react-native/icons/tablet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { DetailPage } from '@/components/DetailPage';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Notice } from '@/components/Notice';
import { PageIntro } from '@/components/PageIntro';
import { SectionLabel } from '@/components/SectionLabel';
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

  return (
    <DetailPage title="Add a tablet">
      <PageIntro icon={UserRound} iconColor="purple" title="Who is it for?">
        You can change any of this later.
      </PageIntro>
      <TabletDetailsFields form={form} />
      <Notice
        tone="unknown"
        icon={TriangleAlert}
        message="Kinlight does not call emergency services or detect falls. Its Help button alerts you and the other caregivers."
      />
      <SectionLabel>Where will they use Kinlight?</SectionLabel>
      <SubmitButton form={form} label="On a tablet" icon={Tablet} />
    </DetailPage>
  );
}
