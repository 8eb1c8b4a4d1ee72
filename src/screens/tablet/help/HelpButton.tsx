import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';

import { TabletButton } from '@/components/tablet/TabletButton';
import { useStartHelp } from '@/hooks/useStartHelp';

export function HelpButton(): ReactElement {
  const startHelp = useStartHelp();
  return <TabletButton label="Help" icon={Hand} outlineColor="red" onPress={startHelp} />;
}
