import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { IconBox } from '@/components/IconBox';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletPage } from '@/components/tablet/TabletPage';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { formatSpokenHelpMessage } from '@/domain/help';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { helpMessageAtom } from '@/stores/help';

import { EndHelpButton } from './EndHelpButton';
import { HELP_STYLES } from './helpStyles';

export function HelpScreen(): ReactElement | null {
  const { scale } = useTabletScale();
  const message = useAtomValue(helpMessageAtom);
  useAnnouncement({ text: message ? formatSpokenHelpMessage(message) : undefined });
  if (!message) return null;
  const { icon, iconColor, background, isAdviceUrgent } = HELP_STYLES[message.status];

  return (
    <TabletPage color={background}>
      <TabletCard className="flex-1 items-center justify-center" style={{ gap: scale(24) }}>
        <IconBox icon={icon} color={iconColor} size={scale(150)} />
        <FittedText role="heading" variant="headline" isCentered maxHeight={scale(190)}>
          {message.headline}
        </FittedText>
        <FittedText
          variant={isAdviceUrgent ? 'title' : 'body'}
          color={isAdviceUrgent ? 'red' : 'ink'}
          isCentered
        >
          {message.advice}
        </FittedText>
      </TabletCard>
      <EndHelpButton size="huge" />
    </TabletPage>
  );
}
