import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Music from 'lucide-react-native/icons/music';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import { PlusPill } from '@/components/StatusPill';
import { SwitchRow } from '@/components/SwitchRow';
import { useUpgradePrompt } from '@/components/UpgradePrompt';
import { getVoiceModeWarning } from '@/domain/voice/voiceMode';
import { useSettingsActions } from '@/hooks/settings/useTabletSettings';

import type { SettingsSectionProps } from './types';

const SWITCHES = [
  {
    setting: 'companion_enabled',
    feature: 'companion',
    row: { label: 'Companion', description: 'Chat, jokes, trivia and painting', icon: Sun },
  },
  {
    setting: 'wake_enabled',
    feature: 'voice',
    row: { label: 'Wake phrase', description: 'Listens for "Hey Sunny" by day', icon: Mic },
  },
] as const;

export function CompanionSection({ tablet, settings }: SettingsSectionProps): ReactElement {
  const navigation = useNavigation();
  const { applySettings } = useSettingsActions(tablet.id);
  const showUpgradePrompt = useUpgradePrompt(tablet.id);
  const isVoiceEnabled = tablet.features.includes('voice') && settings.wake_enabled;
  const voiceWarning = isVoiceEnabled
    ? getVoiceModeWarning(tablet.device_status?.voice_mode)
    : null;

  return (
    <>
      <SettingsCard title="Sunny and music">
        {SWITCHES.map(({ setting, feature, row }) =>
          tablet.features.includes(feature) ? (
            <SwitchRow
              key={setting}
              {...row}
              iconColor="yellow"
              value={settings[setting]}
              onChange={(value) => applySettings({ [setting]: value })}
            />
          ) : (
            <SettingsRow
              key={setting}
              {...row}
              iconColor="yellow"
              trailing={<PlusPill />}
              onPress={() => showUpgradePrompt('Sunny, the voice companion')}
            />
          ),
        )}
        <SettingsRow
          label="Family answers"
          description="What Sunny says to repeated questions"
          icon={MessageCircleQuestionMark}
          iconColor="purple"
          trailing={tablet.features.includes('companion') ? undefined : <PlusPill />}
          onPress={() => navigation.navigate('FamilyAnswers', { tabletId: tablet.id })}
        />
        <SettingsRow
          label="Music"
          description="Songs to play on the tablet"
          icon={Music}
          iconColor="green"
          trailing={tablet.features.includes('music') ? undefined : <PlusPill />}
          onPress={() => navigation.navigate('Music', { tabletId: tablet.id })}
        />
      </SettingsCard>
      {voiceWarning ? <Notice tone="unknown" icon={MicOff} message={voiceWarning} /> : null}
    </>
  );
}
