import type { LucideIcon } from 'lucide-react-native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { IconBox } from '@/components/IconBox';
import { mergeClassNames } from '@/components/mergeClassNames';
import type { ColorName } from '@/config/tokens';

interface MessageBubbleProps {
  isOwn: boolean;
  body?: string | null;
  icon?: LucideIcon;
  /** An image that fills its parent. */
  preview?: ReactNode;
  isVideo?: boolean;
}

export function MessageBubble({
  isOwn,
  body,
  icon,
  preview,
  isVideo = false,
}: MessageBubbleProps): ReactElement {
  const hasMedia = Boolean(preview) || isVideo;
  return (
    <View
      className={mergeClassNames(
        'overflow-hidden rounded-card border-2 border-ink',
        isOwn ? 'rounded-br-md bg-ink' : 'rounded-bl-md bg-surface',
        hasMedia && 'w-60',
      )}
    >
      {hasMedia && (
        <View className="h-44 items-center justify-center bg-blueTint">
          {preview}
          {isVideo && <IconBox icon={Play} size={52} />}
        </View>
      )}
      {body ? (
        <View className="min-h-11 flex-row items-center gap-2 px-4 py-2.5">
          {icon && <AppIcon icon={icon} size={20} />}
          <AppText color={isOwn ? 'surface' : 'ink'} className="shrink">
            {body}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

interface MessageStatusProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
}

export function MessageStatus({ label, icon, color = 'muted' }: MessageStatusProps): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1 px-1">
      {icon && <AppIcon icon={icon} size={15} color={color} />}
      <AppText variant="caption" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
