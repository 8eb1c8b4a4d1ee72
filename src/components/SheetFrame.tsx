import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/config/tokens';

import { AppText, MAX_TITLE_FONT_SCALE } from './AppText';
import { FieldScrollView } from './FieldScrollView';
import { IconBox } from './IconBox';
import { IconButton } from './IconButton';
import { SlideIn } from './SlideIn';
import { ToastHost } from './ToastHost';

const CONTENT_STYLE = { gap: 14, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 8 };

export interface SheetFrameProps {
  title: string;
  icon: LucideIcon;
  iconColor?: ColorName;
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  testID?: string;
}

/** The scrim and the sheet, over the whole of their parent. */
export function SheetPanel({
  title,
  icon,
  iconColor = 'purple',
  onClose,
  children,
  footer,
  testID,
}: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      className="absolute inset-0 bg-scrim"
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="grow"
        style={{ minHeight: insets.top + 24 }}
      />
      <SlideIn offsetY={80}>
        <View
          testID={testID}
          onAccessibilityEscape={onClose}
          className="shrink rounded-t-panel border-x-2 border-t-4 border-ink bg-page"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View className="flex-row items-center gap-3 p-5 pb-3">
            <IconBox icon={icon} color={iconColor} size={48} />
            <AppText
              role="heading"
              variant="cardTitle"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              className="flex-1"
            >
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <FieldScrollView contentStyle={CONTENT_STYLE}>{children}</FieldScrollView>
          {footer ? <View className="gap-3 px-5 pb-2 pt-3">{footer}</View> : null}
        </View>
      </SlideIn>
    </KeyboardAvoidingView>
  );
}

type SheetModalProps = Pick<SheetFrameProps, 'title' | 'onClose' | 'children'>;

export function SheetModal({ title, onClose, children }: SheetModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
      <ToastHost />
    </Modal>
  );
}
