import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Hand from 'lucide-react-native/icons/hand';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AlertRead } from '@/apis/generated/types.gen';
import { getErrorMessage } from '@/common/errors';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { Notice } from '@/components/Notice';
import { useScreenReaderAnnouncement } from '@/components/useScreenReaderAnnouncement';
import { useAlertAcknowledgement } from '@/hooks/alerts/useAlerts';
import { useHelpAlarm } from '@/hooks/alerts/useHelpAlarm';
import { useTablet } from '@/hooks/tablets/useTablet';
import { useTapGuard } from '@/hooks/useTapGuard';

const LONG_TITLE_LENGTH = 36;

interface HelpAlertPromptProps {
  alert: AlertRead;
  onSnooze: () => void;
}

export function HelpAlertPrompt({ alert, onSnooze }: HelpAlertPromptProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tablet = useTablet(alert.tablet_id).data;
  const { acknowledge, isPending, error } = useAlertAcknowledgement(alert.id);
  // It appears under a finger that was tapping something else, and a tap answers for the family.
  const isDisabled = !useTapGuard(alert.id) || isPending;
  const canCall = tablet?.is_online && tablet.auto_answer && tablet.features.includes('calls');
  useHelpAlarm();
  useScreenReaderAnnouncement(alert.title);

  return (
    <ScrollView
      role="alert"
      testID="help-alert"
      className="flex-1 bg-red"
      contentContainerStyle={{
        flexGrow: 1,
        gap: 16,
        paddingHorizontal: 20,
        paddingTop: insets.top + 20,
        paddingBottom: insets.bottom + 20,
      }}
    >
      <StatusBar style="light" />
      <View className="grow items-center justify-center gap-3">
        <IconBox icon={Hand} size={88} />
        <AppText
          role="heading"
          variant={alert.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
          color="surface"
          className="w-full text-center"
        >
          {alert.title}
        </AppText>
        <AppText variant="bodyStrong" color="surface" className="text-center">
          {alert.body}
        </AppText>
      </View>
      <Card className="w-full max-w-xl gap-3 self-center">
        {error ? <Notice tone="missed" message={getErrorMessage(error)} /> : null}
        <ActionButton
          label="I'm on it"
          isLoading={isPending}
          isDisabled={isDisabled}
          onPress={() => acknowledge()}
        />
        {canCall && (
          <ActionButton
            label="Call now"
            icon={Video}
            variant="dark"
            isDisabled={isDisabled}
            onPress={() => acknowledge(() => navigation.navigate('Call', { tabletId: tablet.id }))}
          />
        )}
        <ActionButton
          label="Remind me in 2 minutes"
          variant="text"
          isCompact
          isDisabled={isDisabled}
          onPress={onSnooze}
        />
        <AppText variant="caption" color="muted" className="text-center">
          The tablet will say that you have seen this. Kinlight does not call emergency services.
        </AppText>
      </Card>
    </ScrollView>
  );
}
