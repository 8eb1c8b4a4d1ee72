import { useAtom, useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useEffect, useState, type ReactNode } from 'react';

import { TabletCard } from '@/components/tablet/TabletCard';
import { PLAYBACK_DETECTION_SCRIPT, PLAYING_MESSAGE } from '@/domain/meetings/pageScripts';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { useAudioClaim } from '@/hooks/useAudioClaim';
import { useChooseScreen } from '@/hooks/useChooseScreen';
import { useClockTimeout } from '@/hooks/useClockTimeout';
import { useServices } from '@/hooks/useServices';
import { classesUrlAtom, lastClassPageUrlAtom } from '@/stores/meetings';

import { PageNotice } from '../meeting/PageNotice';
import { RecipientPage } from '../RecipientPage';
import { HomeButton } from '../HomeButton';

const RELOAD_DELAY_MS = 15 * SECOND_MS;

/** A page that plays without end must not keep the tablet from returning Home. */
const MAX_CLASS_DURATION_MS = 3 * HOUR_MS;

export function ClassesScreen(): ReactNode {
  const { EmbeddedPage } = useServices();
  const chooseScreen = useChooseScreen();
  const classesUrl = useAtomValue(classesUrlAtom);
  const [isClassOverdue, setIsClassOverdue] = useState(false);
  const [lastPageUrl, setLastPageUrl] = useAtom(lastClassPageUrlAtom);
  const [resumedUrl, setResumedUrl] = useState(lastPageUrl);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [isPlaying, setIsPlaying] = useState(false);
  useClockTimeout(() => setIsClassOverdue(true), MAX_CLASS_DURATION_MS);
  useAudioClaim('class', status === 'loaded' && isPlaying && !isClassOverdue);

  useEffect(() => {
    if (status !== 'failed') return;
    const timeoutId = setTimeout(() => setStatus('loading'), RELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  function returnHome(): void {
    setLastPageUrl(null);
    chooseScreen(null);
  }

  const hasFailed = status === 'failed' || classesUrl === null;

  return (
    <RecipientPage color="orangeTint" header={<HomeButton onPress={returnHome} />} title="Classes">
      <TabletCard className="flex-1 overflow-hidden" style={{ padding: 0 }}>
        {hasFailed ? (
          <PageNotice
            icon={CloudOff}
            iconColor="orange"
            title="Classes aren't available"
            message="I'll keep trying. Your reminders still work."
          />
        ) : (
          <EmbeddedPage
            url={resumedUrl ?? classesUrl}
            title="Classes"
            injectedScript={PLAYBACK_DETECTION_SCRIPT}
            onMessage={(message) => setIsPlaying(message === PLAYING_MESSAGE)}
            onLoad={(url) => {
              setLastPageUrl(url);
              // Android reports a load after an error too.
              setStatus((current) => (current === 'failed' ? current : 'loaded'));
            }}
            onError={() => {
              setResumedUrl(null);
              setStatus('failed');
            }}
          />
        )}
        {status === 'loading' && !hasFailed && (
          <PageNotice
            icon={GraduationCap}
            iconColor="orange"
            title="Opening classes"
            message="One moment."
          />
        )}
      </TabletCard>
    </RecipientPage>
  );
}
