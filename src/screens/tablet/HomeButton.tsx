import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import { TabletButton } from '@/components/tablet/TabletButton';
import { useChooseScreen } from '@/hooks/useChooseScreen';

export function HomeButton(): ReactElement {
  const chooseScreen = useChooseScreen();
  return <TabletButton label="Home" icon={House} onPress={() => chooseScreen(null)} />;
}
