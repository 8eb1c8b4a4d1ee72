import { useAtomValue, useSetAtom } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';

import { getVoiceModeWarning } from '@/domain/voice/voiceMode';
import { downloadSpeechLanguageAtom, voiceModeAtom } from '@/stores/voice';

import { StepCard } from './StepCard';

const READY_TEXT =
  'Speech is recognized on this tablet, and no sound from the room is sent anywhere. With Plus, say "Hey Sunny" to try it.';
const DOWNLOAD_TEXTS = {
  idle: 'Download English speech recognition, so that Sunny can listen without sending sound off the tablet.',
  requested: 'The download has been requested. It can take a few minutes, so carry on with setup.',
  failed: "The download didn't start. Check the Wi-Fi and try again. Sunny still works by tap.",
};

export function SpeechLanguageStep(): ReactElement {
  const voiceMode = useAtomValue(voiceModeAtom);
  const downloadLanguage = useSetAtom(downloadSpeechLanguageAtom);
  const [downloadState, setDownloadState] = useState<keyof typeof DOWNLOAD_TEXTS>('idle');
  const isLanguageMissing = voiceMode === 'language_missing';
  const statusText = voiceMode ? (getVoiceModeWarning(voiceMode) ?? READY_TEXT) : 'Checking…';

  function startDownload(): void {
    setDownloadState('requested');
    downloadLanguage().catch(() => setDownloadState('failed'));
  }

  return (
    <StepCard
      icon={Mic}
      iconColor="purple"
      title="Check voice commands"
      instructions={isLanguageMissing ? DOWNLOAD_TEXTS[downloadState] : statusText}
      action={
        isLanguageMissing
          ? { label: 'Download', icon: Download, onPress: startDownload }
          : undefined
      }
    />
  );
}
