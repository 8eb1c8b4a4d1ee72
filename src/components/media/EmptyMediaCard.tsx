import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/config/tokens';

import { IconBox } from '../IconBox';
import { TabletCard } from '../tablet/TabletCard';
import { TabletText } from '../tablet/TabletText';
import { useTabletScale } from '../tablet/useTabletScale';

interface EmptyMediaCardProps {
  icon: LucideIcon;
  color: ColorName;
  message: string;
}

/** Fills a tablet screen that has nothing to show or play. */
export function EmptyMediaCard({ icon, color, message }: EmptyMediaCardProps): ReactElement {
  const { scale } = useTabletScale();
  return (
    <TabletCard className="flex-1 items-center justify-center" style={{ gap: scale(24) }}>
      <IconBox icon={icon} color={color} size={scale(160)} />
      <TabletText variant="title" className="text-center">
        {message}
      </TabletText>
    </TabletCard>
  );
}
