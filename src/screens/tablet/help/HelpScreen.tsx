import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletPage } from '@/components/tablet/TabletPage';
import { formatSpokenHelpMessage } from '@/domain/help';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { helpMessageAtom } from '@/stores/help';

import { EndHelpButton } from './EndHelpButton';
import { HELP_STYLES } from './helpStyles';
import { TabletNotice } from '@/components/tablet/TabletNotice';

export function HelpScreen(): ReactElement | null {
  const message = useAtomValue(helpMessageAtom);
  useAnnouncement({ text: message ? formatSpokenHelpMessage(message) : undefined });
  if (!message) return null;
  const { icon, iconColor, background, isAdviceUrgent } = HELP_STYLES[message.status];

  return (
    <TabletPage color={background}>
      <TabletCard className="flex-1">
        <TabletNotice
          icon={icon}
          iconColor={iconColor}
          title={message.headline}
          message={message.advice}
          isUrgent={isAdviceUrgent}
        />
      </TabletCard>
      <EndHelpButton size="huge" />
    </TabletPage>
  );
}
