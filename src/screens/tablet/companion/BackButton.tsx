import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';

import { TabletButton } from '@/components/tablet/TabletButton';

export function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  return <TabletButton label="Back" icon={ArrowLeft} onPress={onPress} />;
}
