import Heart from 'lucide-react-native/icons/heart';
import Phone from 'lucide-react-native/icons/phone';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { QuickReply } from '@/apis/generated';
import { TabletButton, type TabletButtonProps } from '@/components/tablet/TabletButton';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { useTapGuard } from '@/hooks/useTapGuard';

export type FooterAction = Pick<TabletButtonProps, 'label' | 'icon' | 'color' | 'onPress'>;

interface MessageFooterProps {
  messageId: string;
  action: FooterAction;
  onReply: (kind: QuickReply) => void;
}

export function MessageFooter({ messageId, action, onReply }: MessageFooterProps): ReactElement {
  const { scale } = useTabletScale();
  const isTapAllowed = useTapGuard(messageId);
  const actions: FooterAction[] = [
    { label: 'Send love', icon: Heart, color: 'orange', onPress: () => onReply('heart') },
    { label: 'Thank you', icon: ThumbsUp, color: 'yellow', onPress: () => onReply('thank_you') },
    { label: 'Call me', icon: Phone, color: 'green', onPress: () => onReply('call_me') },
    action,
  ];

  return (
    <View className="flex-row" style={{ gap: scale(20) }}>
      {actions.map((buttonProps) => (
        <TabletButton
          key={buttonProps.label}
          size="large"
          fontSize={32}
          isStacked
          isDisabled={!isTapAllowed}
          className="flex-1"
          {...buttonProps}
        />
      ))}
    </View>
  );
}
