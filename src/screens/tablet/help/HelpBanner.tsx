import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconBox } from '@/components/IconBox';
import { FittedText } from '@/components/tablet/FittedText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { COLORS } from '@/config/tokens';
import { activeScreenAtom } from '@/stores/activeScreen';
import { helpMessageAtom } from '@/stores/help';

import { EndHelpButton } from './EndHelpButton';
import { HELP_STYLES } from './helpStyles';

/** Keeps a running request in view above any screen that has taken the place of Help's own. */
export function HelpBanner(): ReactElement | null {
  const { scale, isPortrait } = useTabletScale();
  const insets = useSafeAreaInsets();
  const message = useAtomValue(helpMessageAtom);
  const activeScreen = useAtomValue(activeScreenAtom);
  if (!message || activeScreen === 'help' || activeScreen === 'helpCountdown') return null;
  const { icon, iconColor, background, isAdviceUrgent } = HELP_STYLES[message.status];

  return (
    <View
      testID="help-banner"
      className="flex-row items-center border-b-[3px] border-ink"
      style={{
        backgroundColor: COLORS[background],
        gap: scale(20),
        paddingTop: Math.max(insets.top, scale(6)),
        paddingBottom: scale(14),
        paddingHorizontal: Math.max(insets.left, insets.right, scale(36)),
      }}
    >
      <IconBox icon={icon} color={iconColor} size={scale(72)} />
      <FittedText isBold maxLines={isPortrait ? 4 : 2} className="flex-1">
        {isAdviceUrgent ? `${message.headline}. ${message.advice}` : message.headline}
      </FittedText>
      <EndHelpButton />
    </View>
  );
}
