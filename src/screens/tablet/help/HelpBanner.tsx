import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { activeScreenAtom } from '@/stores/activeScreen';
import { helpMessageAtom } from '@/stores/help';

import { EndHelpButton } from './EndHelpButton';
import { HELP_STYLES } from './helpStyles';
import { TabletBanner } from '@/components/tablet/TabletBanner';

/** Keeps a running request in view above any screen that has taken the place of Help's own. */
export function HelpBanner(): ReactElement | null {
  const message = useAtomValue(helpMessageAtom);
  const activeScreen = useAtomValue(activeScreenAtom);
  if (!message || activeScreen === 'help' || activeScreen === 'helpCountdown') return null;
  const { icon, iconColor, background, isAdviceUrgent } = HELP_STYLES[message.status];

  return (
    <TabletBanner
      testID="help-banner"
      icon={icon}
      iconColor={iconColor}
      color={background}
      text={isAdviceUrgent ? `${message.headline}. ${message.advice}` : message.headline}
    >
      <EndHelpButton />
    </TabletBanner>
  );
}
