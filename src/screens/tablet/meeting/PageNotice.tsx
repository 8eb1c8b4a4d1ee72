import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconBox } from '@/components/IconBox';
import { FittedText } from '@/components/tablet/FittedText';
import { useTabletScale } from '@/components/tablet/useTabletScale';

interface PageNoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Covers an embedded page while it loads, or after it has failed. */
export function PageNotice({ icon, title, message }: PageNoticeProps): ReactNode {
  const { scale } = useTabletScale();
  return (
    <View
      aria-live="polite"
      className="absolute inset-0 items-center justify-center bg-surface"
      style={{ gap: scale(20), padding: scale(36) }}
    >
      <IconBox icon={icon} color="blue" size={scale(150)} />
      <FittedText variant="headline" isCentered>
        {title}
      </FittedText>
      <FittedText size={38} isCentered>
        {message}
      </FittedText>
    </View>
  );
}
