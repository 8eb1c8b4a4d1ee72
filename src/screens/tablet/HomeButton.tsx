import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import { TabletButton } from '@/components/tablet/TabletButton';
import { useChooseScreen } from '@/hooks/useChooseScreen';

/** `onPress` replaces the default action, which closes the chosen screen. */
export function HomeButton({ onPress }: { onPress?: () => void }): ReactElement {
  const chooseScreen = useChooseScreen();
  return <TabletButton label="Home" icon={House} onPress={onPress ?? (() => chooseScreen(null))} />;
}
